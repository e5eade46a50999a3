/** Base form to past tense and past participle. */
const IRREGULAR_VERBS = new Map(
  `be/was/been have/had do/did/done buy/bought get/got/gotten give/gave/given find/found lose/lost
  sell/sold eat/ate/eaten make/made take/took/taken put/put win/won pay/paid spend/spent run/ran/run
  drive/drove/driven ride/rode/ridden fly/flew/flown swim/swam/swum read/read write/wrote/written
  grow/grew/grown catch/caught bring/brought throw/threw/thrown break/broke/broken lend/lent
  send/sent cut/cut cost/cost hold/held leave/left go/went/gone come/came/come see/saw/seen
  draw/drew/drawn build/built drink/drank/drunk keep/kept split/split sit/sat fall/fell/fallen
  rise/rose/risen set/set dig/dug feed/fed steal/stole/stolen hang/hung begin/began/begun
  teach/taught sing/sang/sung sleep/slept withdraw/withdrew/withdrawn hit/hit shoot/shot fit/fit
  deal/dealt blow/blew/blown hide/hid/hidden quit/quit spread/spread drop/dropped plan/planned
  jog/jogged ship/shipped wrap/wrapped chop/chopped spot/spotted stop/stopped grab/grabbed
  knit/knitted skip/skipped hop/hopped pop/popped stand/stood wear/wore/worn choose/chose/chosen
  meet/met sweep/swept tear/tore/torn say/said let/let chip/chipped lay/laid`
    .split(/\s+/)
    .map((entry) => entry.split('/'))
    .map(([base, past, participle = past]) => [base, { past, participle }]),
);

/** Any word in -ed counts as a verb, so these are listed only for their present tense. */
const REGULAR_VERBS = `add arrive average bake borrow burn carry charge collect contain cook cover
  deliver deposit divide donate earn fill finish gain gather hand harvest hike invite join last
  measure mix move need order owe own pack paint pick place plant play pour practice prepare print
  produce purchase raise receive remain remove require return save score serve share solve start
  stay study travel use visit walk want wash watch weigh work`.split(/\s+/);

const PARTICIPLES_BY_FORM = new Map(
  [...IRREGULAR_VERBS.keys(), ...REGULAR_VERBS].flatMap((verb) => {
    const participle = toParticiple(verb);
    const forms = [verb, appendS(verb), toPastTense(verb), participle];
    return forms.map((form): [string, string] => [form, participle]);
  }),
);

export function toPastTense(verb: string): string {
  const irregularForm = IRREGULAR_VERBS.get(verb)?.past;
  if (irregularForm) return irregularForm;
  if (/[^aeiou]y$/.test(verb)) return `${verb.slice(0, -1)}ied`;
  return verb.endsWith('e') ? `${verb}d` : `${verb}ed`;
}

export function toParticiple(verb: string): string {
  return IRREGULAR_VERBS.get(verb)?.participle ?? toPastTense(verb);
}

/** Forms the third person singular of a verb, or the plural of a regular noun. */
export function appendS(word: string): string {
  if (/[^aeiou]y$/.test(word)) return `${word.slice(0, -1)}ies`;
  return /(s|x|ch|sh|^go|^do)$/.test(word) ? `${word}es` : `${word}s`;
}

/** Returns the past participle of any form of a verb, or null when word is not a known verb. */
export function findParticiple(word: string): string | null {
  if (word === 'has') return 'had';
  return PARTICIPLES_BY_FORM.get(word) ?? (/^\w{2,}[^e]ed$/.test(word) ? word : null);
}
