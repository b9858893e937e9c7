const MAX_TAP_DISTANCE = 10;

/** On a phone, a drag cancels the press under the finger. A browser would still click when the mouse is released. */
export function suppressClicksAfterDrags(): void {
  let pointerDown: PointerEvent | null = null;
  window.addEventListener('pointerdown', (event) => (pointerDown = event), { capture: true });
  window.addEventListener(
    'click',
    (event) => {
      const distance = pointerDown ? Math.hypot(event.x - pointerDown.x, event.y - pointerDown.y) : 0;
      if (distance > MAX_TAP_DISTANCE) event.stopPropagation();
      pointerDown = null;
    },
    { capture: true },
  );
}
