/**
 * Keeps the layout of a screen under another, as a phone does. The router's web stack sets
 * `display: none`, in which a list measures its rows as 0 high, mounts all of them and loses its
 * scroll offset.
 */
export function keepCoveredScreensLaidOut(): void {
  const style = document.createElement('style');
  style.textContent = `[aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    visibility: hidden;
  }`;
  document.head.append(style);
}
