import { act, renderHook } from '@testing-library/react-native';
import { useValueAfterPaint } from './use-long-task.ts';

const [FIRST_VALUE, SECOND_VALUE] = [{ version: 1 }, { version: 2 }];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderChangedValue(isPaused) {
  const { result, rerender } = renderHook((value) => useValueAfterPaint(value, isPaused), {
    initialProps: FIRST_VALUE,
  });
  rerender(SECOND_VALUE);
  return result;
}

it('returns the previous value until a frame is painted', () => {
  expect(renderChangedValue(false).current).toEqual(FIRST_VALUE);
});

it.each([
  [false, SECOND_VALUE],
  [true, FIRST_VALUE],
])('with isPaused %s, returns %j after a frame', async (isPaused, expected) => {
  const result = renderChangedValue(isPaused);

  await act(() => jest.runAllTimersAsync());

  expect(result.current).toEqual(expected);
});
