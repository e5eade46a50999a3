import { readCases } from '../../test/readCases';
import { evaluateCase, isExpectedOutput } from './engineCase';
import { evaluateTextCase, isTextCase } from './textCase';

// A frozen clock keeps the evaluator's time limit out of the results.
jest.useFakeTimers();

describe.each(['engine', 'engine-hard'])('%s.jsonl', (name) => {
  it.each(readCases(name))('evaluates $id to the reference result', (engineCase) => {
    const output = evaluateCase(engineCase);

    expect({ output, isExpected: isExpectedOutput(engineCase, output) }).toEqual({
      output,
      isExpected: true,
    });
  });
});

it.each(readCases('tools').filter(isTextCase))('returns the expected text for $id', (textCase) => {
  expect(evaluateTextCase(textCase)).toEqual(textCase.expected);
});

it('rejects an output that differs in the 30th digit', () => {
  const engineCase = { expected: '1.41421356237309504880168872421' };

  expect(isExpectedOutput(engineCase, { value: '1.41421356237309504880168872422' })).toBe(false);
});
