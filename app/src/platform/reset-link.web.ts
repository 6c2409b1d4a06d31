import { create } from 'zustand';
import { forgetAddress } from './page';

const tokenInAddress = (): string | null =>
  location.pathname === '/reset-password' ? (new URLSearchParams(location.hash.slice(1)).get('token') ?? '') : null;

/** The token of the reset link that this page was opened by, else null. */
export const useResetToken = create<string | null>(tokenInAddress);

// A second link opened in the same tab differs only in its fragment, so the page does not load again.
addEventListener('hashchange', () => useResetToken.setState(tokenInAddress(), true));

export function leaveResetLink(): void {
  forgetAddress();
  useResetToken.setState(null, true);
}
