import { create } from 'zustand';

/** A mailed link opens in the browser, never in the phone app. */
export const useResetToken = create<string | null>(() => null);

export function leaveResetLink(): void {}
