const MAX_CLICK_DISTANCE_PX = 10;

/** A mouse drag ends in a click, which would open the row that was swiped. A touch does not. */
export function suppressClicksAfterDrags(): void {
  let startX = 0;
  window.addEventListener('pointerdown', (event) => (startX = event.clientX), true);
  window.addEventListener(
    'click',
    (event) => {
      const isPointerClick = event.detail > 0;
      if (isPointerClick && Math.abs(event.clientX - startX) > MAX_CLICK_DISTANCE_PX) {
        event.stopPropagation();
      }
    },
    true,
  );
}
