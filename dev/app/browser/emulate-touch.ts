const MAX_TAP_DISTANCE_PX = 16;

/** Makes a mouse press behave like a tap on a phone: a drag cancels it, and the button does not keep the focus. */
export function emulateTouchPresses(): void {
  let startPosition = { x: 0, y: 0 };

  function handleClick(event: MouseEvent): void {
    const isKeyboardClick = event.detail === 0;
    if (isKeyboardClick) return;
    const distancePx = Math.hypot(event.x - startPosition.x, event.y - startPosition.y);
    if (distancePx > MAX_TAP_DISTANCE_PX) event.stopPropagation();
    // A closing sheet would scroll to the focused button, which FlashList may have recycled for a distant row.
    if (document.activeElement instanceof HTMLButtonElement) document.activeElement.blur();
  }

  document.addEventListener('pointerdown', ({ x, y }) => (startPosition = { x, y }), { capture: true });
  document.addEventListener('click', handleClick, { capture: true });
}
