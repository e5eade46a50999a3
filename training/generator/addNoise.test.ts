import { addNoise } from './addNoise';
import { createSeededRandom } from './template/random';

const QUESTION = 'What is the tip, at eighteen percent, on a dinner of $64?';
const ANNOTATED_TEXTS = ['eighteen percent', '$64'];
const EXAMPLE = {
  question: QUESTION,
  roles: ANNOTATED_TEXTS.map((text) => {
    const start = QUESTION.indexOf(text);
    return { role: 'value', start, end: start + text.length };
  }),
};
const MAX_NOISE = { typos: 1, omittedWords: 1, omittedPunctuation: 1, lowerCase: 1, greeting: 1 };

it('keeps each annotation on its text', () => {
  const random = createSeededRandom(1);

  for (let runIndex = 0; runIndex < 200; runIndex++) {
    const { question, roles } = addNoise(EXAMPLE, MAX_NOISE, random);

    expect(roles.map(({ start, end }) => question.slice(start, end).toLowerCase())).toEqual(
      ANNOTATED_TEXTS,
    );
  }
});

it('gives equal text for equal seeds', () => {
  expect(addNoise(EXAMPLE, MAX_NOISE, createSeededRandom(7))).toEqual(
    addNoise(EXAMPLE, MAX_NOISE, createSeededRandom(7)),
  );
});
