/** A long calculation that yields wherever it may be suspended, and returns its result. */
export type Computation<Result> = Generator<void, Result, void>;

/** Half of a 60 Hz frame, which leaves the other half for input and rendering. */
const TIME_SLICE_MS = 8;

/** Runs computation to its end without suspending. */
export function runToCompletion<Result>(computation: Computation<Result>): Result {
  let step = computation.next();
  while (!step.done) step = computation.next();
  return step.value;
}

/** Advances computation for about TIME_SLICE_MS, and returns the last step. */
export function runTimeSlice<Result>(
  computation: Computation<Result>,
): IteratorResult<void, Result> {
  const deadline = Date.now() + TIME_SLICE_MS;
  let step = computation.next();
  while (!step.done && Date.now() < deadline) step = computation.next();
  return step;
}

/** Runs computation in time slices, returning to the event loop between them. */
export async function runInTimeSlices<Result>(computation: Computation<Result>): Promise<Result> {
  let step = runTimeSlice(computation);
  while (!step.done) {
    await new Promise((resolve) => setTimeout(resolve, 0));
    step = runTimeSlice(computation);
  }
  return step.value;
}
