/** Set when the app is built. Without it the sign-in screen asks for the address. */
export const DEFAULT_SERVER_URL: string = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
