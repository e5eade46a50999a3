import type { Random } from '../generator/template/random';

const ONSETS = 'b c d f g h j k l m n p r s t v w z br ch cl cr dr fl gr pl sh sn sp st tr'.split(
  ' ',
);
const VOWELS = 'a e i o u a e i o ea oo ai'.split(' ');
const CODAS = 'b ck d l ll m n nk p r rt t tt ng nd et le er on in el a o'.split(' ');

/** Returns a pronounceable non-word, which teaches the model to read a word that it never saw. */
export function inventWord(random: Random): string {
  const syllables = Array.from(
    { length: random.nextInteger(1, 2) },
    () => random.pick(ONSETS) + random.pick(VOWELS),
  );
  return syllables.join('') + random.pick(CODAS);
}
