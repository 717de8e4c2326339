import { isEqual } from 'es-toolkit';
import { useEffect, useLayoutEffect, useReducer, useRef } from 'react';

import { getNow, useClockStore } from './serverClock';
import { useIsScreenActive } from './useIsScreenActive';

/**
 * Returns `selectValue` of the corrected time. While the screen is active, it is evaluated every
 * `intervalMs`, and the caller re-renders only when the result is not deeply equal to the last one.
 * An object result has a new identity on each render.
 */
export function useClockValue<Value>(
  selectValue: (now: Date) => Value,
  intervalMs = 10_000,
): Value {
  const isActive = useIsScreenActive();
  // `getNow` reads the offset, so a change of it must re-render the caller.
  useClockStore((state) => state.offsetMs);
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const value = selectValue(getNow());
  const renderedRef = useRef({ selectValue, value });

  useLayoutEffect(() => {
    renderedRef.current = { selectValue, value };
  });

  useEffect(() => {
    if (!isActive) return undefined;
    const timer = setInterval(() => {
      const rendered = renderedRef.current;
      if (!isEqual(rendered.selectValue(getNow()), rendered.value)) requestRender();
    }, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, isActive]);

  return value;
}
