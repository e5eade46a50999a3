import { runInTimeSlices, runToCompletion } from './computation';

function* countUntil(isFinished) {
  let stepCount = 0;
  while (!isFinished(stepCount)) {
    stepCount += 1;
    yield;
  }
  return stepCount;
}

describe('runToCompletion', () => {
  it('returns the result of the computation', () => {
    expect(runToCompletion(countUntil((stepCount) => stepCount === 5))).toBe(5);
  });
});

describe('runInTimeSlices', () => {
  it('lets a timer fire while the computation runs', async () => {
    let hasTimerFired = false;
    setTimeout(() => (hasTimerFired = true), 0);

    const stepCount = await runInTimeSlices(countUntil(() => hasTimerFired));

    expect(stepCount).toBeGreaterThan(0);
  });
});
