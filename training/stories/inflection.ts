/** Base form/past tense[/past participle, where it differs]. */
const IRREGULAR_VERBS = new Map(
  `be/was/been are/were/been have/had do/did/done buy/bought get/got/gotten give/gave/given
  find/found lose/lost sell/sold eat/ate/eaten make/made take/took/taken put/put win/won pay/paid
  spend/spent run/ran/run drive/drove/driven ride/rode/ridden fly/flew/flown swim/swam/swum
  read/read write/wrote/written grow/grew/grown catch/caught bring/brought throw/threw/thrown
  break/broke/broken lend/lent send/sent cut/cut cost/cost hold/held leave/left go/went/gone
  come/came/come see/saw/seen draw/drew/drawn build/built drink/drank/drunk keep/kept split/split
  sit/sat fall/fell/fallen rise/rose/risen set/set dig/dug feed/fed steal/stole/stolen hang/hung
  begin/began/begun teach/taught sing/sang/sung sleep/slept withdraw/withdrew/withdrawn hit/hit
  shoot/shot fit/fit deal/dealt blow/blew/blown hide/hid/hidden quit/quit spread/spread can/could
  drop/dropped plan/planned jog/jogged ship/shipped wrap/wrapped chop/chopped spot/spotted
  stop/stopped grab/grabbed knit/knitted skip/skipped hop/hopped pop/popped stand/stood
  wear/wore/worn choose/chose/chosen meet/met sweep/swept tear/tore/torn`
    .split(/\s+/)
    .map((entry) => entry.split('/'))
    .map(([base, past, participle = past]) => [base, { past, participle }]),
);
const IRREGULAR_PRESENT: Record<string, string> = { be: 'is', are: 'are', have: 'has', can: 'can' };
const IRREGULAR_PLURALS = new Map(
  `child/children person/people man/men woman/women foot/feet fish/fish sheep/sheep deer/deer
  goose/geese mouse/mice shelf/shelves loaf/loaves leaf/leaves knife/knives scarf/scarves
  calf/calves wolf/wolves tomato/tomatoes potato/potatoes mango/mangoes goldfish/goldfish
  go/goes do/does quiz/quizzes km/km kg/kg ml/ml cm/cm oz/oz ft/ft`
    .split(/\s+/)
    .map((entry) => entry.split('/') as [string, string]),
);

/** Pluralizes the head of a noun phrase: "bags of rice", "bottle caps". */
export function pluralizeNoun(phrase: string): string {
  return phrase.replace(/\w+(?= of |$)/, appendS);
}

/** Resolves the ^ and ^^ markers, then makes verbs and articles agree with their neighbors. */
export function inflectText(text: string, isPastTense: boolean): string {
  return text
    .replace(/\^\^(\w+)/g, (_, verb) => IRREGULAR_VERBS.get(verb)?.participle ?? appendEd(verb))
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
  if (isPastTense) return IRREGULAR_VERBS.get(verb)?.past ?? appendEd(verb);
  return IRREGULAR_PRESENT[verb] ?? appendS(verb);
}

function agreeWithPronoun(verb: string, pronoun: string): string {
  if (verb === 'is') return pronoun === 'I' ? 'am' : 'are';
  if (verb === 'was') return pronoun === 'I' ? 'was' : 'were';
  if (verb === 'has') return 'have';
  return verb.replace(/ies$/, 'ys').replace(/(?<=ch|sh|ss|x|o)es$|s$/, '');
}

function appendS(word: string): string {
  const irregularForm = IRREGULAR_PLURALS.get(word);
  if (irregularForm) return irregularForm;
  if (/[^aeiou]y$/.test(word)) return `${word.slice(0, -1)}ies`;
  return /(s|x|ch|sh)$/.test(word) ? `${word}es` : `${word}s`;
}

function appendEd(verb: string): string {
  if (/[^aeiou]y$/.test(verb)) return `${verb.slice(0, -1)}ied`;
  return verb.endsWith('e') ? `${verb}d` : `${verb}ed`;
}
