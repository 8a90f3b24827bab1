import { useEffect, useMemo, useState } from 'react';

import { ANIMATION_DURATION_MS } from '../constants/theme';

/**
 * Follows `value` after one animation's duration, and never during a touch on the scroll view that
 * has `touchHandlers`. A list that renders `settledValue` therefore does not move under a finger.
 * `onBeforeChange` must keep its identity between renders.
 */
export function useSettledValue<Value>(value: Value, onBeforeChange?: () => void) {
  const [settledValue, setSettledValue] = useState(value);
  const [isTouched, setIsTouched] = useState(false);
  // A native scroll cancels the touch while the finger is still down.
  const [isDragged, setIsDragged] = useState(false);

  useEffect(() => {
    if (isTouched || isDragged || value === settledValue) return;
    const timer = setTimeout(() => {
      onBeforeChange?.();
      setSettledValue(value);
    }, ANIMATION_DURATION_MS);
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
