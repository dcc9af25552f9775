/**
 * A screen under another keeps its layout and is not drawn. The router's web tabs draw every tab.
 * Its web stack sets `display: none`, in which a list measures its rows as 0 high, mounts all of
 * them and loses its scroll offset.
 */
const COVERED_SCREEN_CSS = `
  [aria-hidden='true']:is([style*='display: none'], [style*='z-index: -1'] > *) {
    display: flex !important;
    content-visibility: hidden;
  }`;

/** Unchanged rows keep their layout. In a scrolling flex box, Chromium lays them all out again. */
const SCROLL_BODY_CSS = `
  div[data-testid='scroll-body'] { display: block; }
  div[data-testid='scroll-body'] > div { min-height: 100%; }`;

/** Makes the browser lay out screens as a phone does. */
export function applyPhoneLayout(): void {
  const style = document.createElement('style');
  style.textContent = COVERED_SCREEN_CSS + SCROLL_BODY_CSS;
  document.head.append(style);
}
