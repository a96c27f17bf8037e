import { AccessibilityInfo } from 'react-native';

// react-native-web does not implement this method. The keyboard focus stands in for the screen reader's.
AccessibilityInfo.sendAccessibilityEvent = (view) => {
  if (!(view instanceof HTMLElement) || document.activeElement?.matches('input, textarea')) return;
  if (view.tabIndex < 0) {
    view.tabIndex = -1;
    view.style.outline = 'none';
  }
  view.focus({ preventScroll: true });
};

// On a phone, a drag cancels a press. A mouse still clicks a button that moved with it, as in a dragged sheet.
const MAX_PRESS_DISTANCE = 20;
let pressPosition = { x: 0, y: 0 };

function cancelClickAfterDrag(event: MouseEvent): void {
  const distance = Math.hypot(event.x - pressPosition.x, event.y - pressPosition.y);
  // `detail` is 0 for a click from the keyboard or a script.
  if (event.detail > 0 && distance > MAX_PRESS_DISTANCE) event.stopPropagation();
}

addEventListener('pointerdown', ({ x, y }) => (pressPosition = { x, y }), { capture: true });
addEventListener('click', cancelClickAfterDrag, { capture: true });
