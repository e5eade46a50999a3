import { act, renderHook } from '@testing-library/react-native';

import { useComputation } from './useComputation';

const STEP_DURATION_MS = 10;

function createSlowComputation(result, stepCount) {
  return function* compute() {
    for (let step = 0; step < stepCount; step += 1) {
      jest.setSystemTime(Date.now() + STEP_DURATION_MS);
      yield;
    }
    return result;
  };
}

beforeEach(() => jest.useFakeTimers());

it('gives a quick result in the first render', () => {
  const { result } = renderHook(useComputation, { initialProps: createSlowComputation('done', 0) });

  expect(result.current).toBe('done');
});

it('gives null until a slow computation has finished', () => {
  const { result } = renderHook(useComputation, { initialProps: createSlowComputation('done', 3) });
  expect(result.current).toBeNull();

  act(() => jest.runAllTimers());

  expect(result.current).toBe('done');
});

it('abandons a computation that a newer one replaces', () => {
  const { result, rerender } = renderHook(useComputation, {
    initialProps: createSlowComputation('old', Infinity),
  });

  rerender(createSlowComputation('new', 3));
  act(() => jest.runAllTimers());

  expect(result.current).toBe('new');
});
