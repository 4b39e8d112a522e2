/**
 * In a browser, the stack hides a covered screen with `display: none`. FlashList then measures each
 * row as 0 px high, and loads and renders the whole history. A phone keeps the screen's layout, and
 * so does `content-visibility`.
 */
export function keepCoveredScreensLaidOut(): void {
  const style = document.createElement('style');
  style.textContent = `[aria-hidden="true"][style*="display: none"] {
    display: flex !important;
    content-visibility: hidden;
  }`;
  document.head.append(style);
}
