import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_RADIUS = 32;

let previousTap: NativeTouchEvent | null = null;

function isDoubleTap(first: NativeTouchEvent, second: NativeTouchEvent): boolean {
  const distance = Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY);
  return (
    second.timestamp - first.timestamp < DOUBLE_TAP_INTERVAL_MS && distance < DOUBLE_TAP_RADIUS
  );
}

/**
 * Records `event`, and returns whether it is the second half of a double click or double tap. The
 * first half often puts another button, or the next receipt, under the pointer.
 */
export function detectRepeatedPress(event: GestureResponderEvent): boolean {
  const tap = event.nativeEvent;
  // A browser counts consecutive clicks in `detail`.
  if ('detail' in tap) return Number(tap.detail) > 1;
  if (previousTap && isDoubleTap(previousTap, tap)) return true;
  previousTap = tap;
  return false;
}
