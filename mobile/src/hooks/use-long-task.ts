import { useEffect, useState } from 'react';
import { useAction } from './use-action.ts';

// A spreadsheet can block the JavaScript thread for a second, and nothing is painted meanwhile.

function waitForPaint(): Promise<void> {
  // An animation frame's callback runs before that frame is painted, and its timer afterwards.
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}

/** Like `useAction`, but `action` starts only after `isRunning` has been painted. */
export const useLongAction: typeof useAction = (action) =>
  useAction(async (...args) => {
    await waitForPaint();
    await action(...args);
  });

/** Follows `value` after one painted frame. While `isPaused`, it keeps the previous value. */
export function useValueAfterPaint<Value extends object>(value: Value, isPaused: boolean): Value {
  const [paintedValue, setPaintedValue] = useState(value);
  useEffect(() => {
    if (isPaused || value === paintedValue) return;
    let isCurrent = true;
    void waitForPaint().then(() => isCurrent && setPaintedValue(value));
    return () => {
      isCurrent = false;
    };
  }, [value, paintedValue, isPaused]);
  return paintedValue;
}
