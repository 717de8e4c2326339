import { act, renderHook } from '@testing-library/react-native';

import { useClockStore } from './serverClock';
import { useClockValue } from './useClockValue';

function renderExpiry(expiresAtMs: number) {
  const onRender = jest.fn();
  const hook = renderHook(
    (props: { expiresAtMs: number }) => {
      onRender();
      return useClockValue((now) => ({ isExpired: now.getTime() >= props.expiresAtMs }));
    },
    { initialProps: { expiresAtMs } },
  );
  return { ...hook, onRender };
}

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  useClockStore.setState({ offsetMs: 0 });
});

it('does not re-render while the selected value is deeply equal', () => {
  const { onRender } = renderExpiry(60_000);

  act(() => jest.advanceTimersByTime(50_000));

  expect(onRender).toHaveBeenCalledTimes(1);
});

it('evaluates the selector of the latest render on a tick', () => {
  const { result, rerender } = renderExpiry(60_000);
  rerender({ expiresAtMs: 10_000 });

  act(() => jest.advanceTimersByTime(10_000));

  expect(result.current).toEqual({ isExpired: true });
});

it('applies a new clock offset before the next tick', () => {
  const { result } = renderExpiry(60_000);

  act(() => {
    useClockStore.setState({ offsetMs: 60_000 });
  });

  expect(result.current).toEqual({ isExpired: true });
});
