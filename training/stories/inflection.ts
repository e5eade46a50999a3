import { appendS, toParticiple, toPastTense } from '../../src/assistant/labels/verbs';

/** Present and past tense. */
const AUXILIARY_FORMS: Record<string, [string, string] | undefined> = {
  be: ['is', 'was'],
  are: ['are', 'were'],
  have: ['has', 'had'],
  can: ['can', 'could'],
};
const IRREGULAR_PLURALS = new Map(
  `child/children person/people man/men woman/women foot/feet fish/fish sheep/sheep deer/deer
  goose/geese mouse/mice shelf/shelves loaf/loaves leaf/leaves knife/knives scarf/scarves
  calf/calves wolf/wolves tomato/tomatoes potato/potatoes mango/mangoes goldfish/goldfish
  life/lives quiz/quizzes km/km kg/kg ml/ml cm/cm oz/oz ft/ft`
    .split(/\s+/)
    .map((entry) => entry.split('/') as [string, string]),
);

/** Pluralizes the head of a noun phrase: "bags of rice", "bottle caps". */
export function pluralizeNoun(phrase: string): string {
  return phrase.replace(/\w+(?= of |$)/, (noun) => IRREGULAR_PLURALS.get(noun) ?? appendS(noun));
}

/** Resolves the ^ and ^^ markers, then makes verbs and articles agree with their neighbors. */
export function inflectText(text: string, isPastTense: boolean): string {
  return text
    .replace(/\^\^(\w+)/g, (_, verb) => toParticiple(verb))
    .replace(/\^(\w+)/g, (_, verb) => conjugateVerb(verb, isPastTense))
    .replace(
      /\b(I|we|you|they)((?: (?:also|now|then|still|only|already|just))?) (\w+[^su]s|is)\b/g,
      (_, pronoun, adverb, verb) => `${pronoun}${adverb} ${agreeWithPronoun(verb, pronoun)}`,
    )
    .replace(
      /\b(does|has|is|was) (I|we|you|they)\b/g,
      (_, verb, pronoun) => `${agreeWithPronoun(verb, pronoun)} ${pronoun}`,
    )
    .replace(/\ba (?=[aeio]|hour)/g, 'an ');
}

function conjugateVerb(verb: string, isPastTense: boolean): string {
  const [presentTense, pastTense] = AUXILIARY_FORMS[verb] ?? [appendS(verb), toPastTense(verb)];
  return isPastTense ? pastTense : presentTense;
}

function agreeWithPronoun(verb: string, pronoun: string): string {
  if (verb === 'is') return pronoun === 'I' ? 'am' : 'are';
  if (verb === 'was') return pronoun === 'I' ? 'was' : 'were';
  if (verb === 'has') return 'have';
  return verb.replace(/ies$/, 'ys').replace(/(?<=ch|sh|ss|x|o)es$|s$/, '');
}
