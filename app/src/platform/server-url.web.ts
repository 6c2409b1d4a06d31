/** The server that served the page, except under live reload. */
export const DEFAULT_SERVER_URL: string = (__DEV__ && process.env.EXPO_PUBLIC_SERVER_URL) || location.origin;
