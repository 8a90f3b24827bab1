import { SECOND_MS } from '@orada/domain';
import { useEffect, useMemo, useState } from 'react';

import { ANIMATION_DURATION_MS } from '../constants/theme';

/** The end of a touch is never reported if the touched view unmounts or the system takes over. */
const TOUCH_TIMEOUT_MS = 15 * SECOND_MS;

/**
 * Follows `value` after one animation's duration, and not during a touch on the scroll view that
 * has `touchHandlers`. A list that renders `settledValue` therefore does not move under a finger.
 * `onBeforeChange` must keep its identity between renders.
 */
export function useSettledValue<Value>(value: Value, onBeforeChange?: () => void) {
  const [settledValue, setSettledValue] = useState(value);
  const [isTouched, setIsTouched] = useState(false);
  // A native scroll cancels the touch while the finger is still down.
  const [isDragged, setIsDragged] = useState(false);

  useEffect(() => {
    if (value === settledValue) return;
    const delayMs = isTouched || isDragged ? TOUCH_TIMEOUT_MS : ANIMATION_DURATION_MS;
    const timer = setTimeout(() => {
      onBeforeChange?.();
      setSettledValue(value);
    }, delayMs);
    return () => clearTimeout(timer);
  }, [isDragged, isTouched, onBeforeChange, settledValue, value]);

  const touchHandlers = useMemo(
    () => ({
      onTouchStart: () => setIsTouched(true),
      onTouchEnd: () => setIsTouched(false),
      onTouchCancel: () => setIsTouched(false),
      onScrollBeginDrag: () => setIsDragged(true),
      onScrollEndDrag: () => {
        setIsTouched(false);
        setIsDragged(false);
      },
    }),
    [],
  );
  return { settledValue, touchHandlers };
}
