import type { View } from 'react-native';

export function moveFocus(control: View): void {
  (control as unknown as HTMLElement).focus({ preventScroll: true });
}

/** Oldest first. Fields are left out, since going back to one would open a phone's keyboard. */
const visited = new Set<HTMLElement>();

document.addEventListener('focusin', ({ target }) => {
  if (!(target instanceof HTMLElement) || target.matches('input, textarea')) return;
  visited.delete(target);
  visited.add(target);
});

const isOnView = (element: Element): boolean =>
  element.isConnected && element !== document.body && !element.closest('[aria-hidden=true], :disabled');

function titleOnView(): HTMLElement | undefined {
  const title = [...document.querySelectorAll('h1')].find(isOnView);
  if (!title) return undefined;
  title.tabIndex = -1;
  title.style.outline = 'none';
  return title;
}

/**
 * When a screen or dialog has taken the focus away with it, gives it to the control on view that had it last, or to the
 * screen's title. Otherwise a screen reader says nothing of the change, and Tab starts again from the top.
 */
export function recoverFocus(): void {
  requestAnimationFrame(() => {
    if (visited.size === 0 || (document.activeElement && isOnView(document.activeElement))) return;
    // A caret left behind by a field has the browser search the hidden pages for its place at every later tap.
    getSelection()?.removeAllRanges();
    for (const element of visited) if (!element.isConnected) visited.delete(element);
    ([...visited].reverse().find(isOnView) ?? titleOnView())?.focus({ preventScroll: true });
  });
}
