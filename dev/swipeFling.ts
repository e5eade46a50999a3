/** Gesture Handler sets this on a view that takes horizontal swipes inside a vertical list. */
const SWIPE_AREA_SELECTOR = '[style*="touch-action: pan-y"]';

/**
 * Chromium starts an invisible fling after a fast horizontal swipe, and discards the tap that
 * interrupts it. Cancelling the swipe's touchmove events prevents the fling.
 */
export function preventSwipeFling(): void {
  let startTouch: Touch | null = null;

  document.addEventListener('touchstart', ({ target, touches }) => {
    const isInSwipeArea = target instanceof Element && target.closest(SWIPE_AREA_SELECTOR);
    startTouch = isInSwipeArea ? touches[0] : null;
  });

  document.addEventListener(
    'touchmove',
    (event) => {
      if (!startTouch || !event.cancelable) return;
      const { clientX, clientY } = event.touches[0];
      const isHorizontal =
        Math.abs(clientX - startTouch.clientX) > Math.abs(clientY - startTouch.clientY);
      if (isHorizontal) event.preventDefault();
    },
    { passive: false },
  );
}
