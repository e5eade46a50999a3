const IRREGULAR_FORM_LIST =
  'ate:eat bought:buy broke:break broken:break brought:bring built:build came:come caught:catch ' +
  'children:child did:do does:do drank:drink drew:draw driven:drive drove:drive eaten:eat ' +
  'fed:feed fell:fall flew:fly found:find gave:give given:give goes:go got:get grew:grow ' +
  'grown:grow had:have has:have held:hold kept:keep leaves:leaf lent:lend loaves:loaf lost:lose ' +
  'made:make men:man paid:pay people:person ran:run rode:ride sat:sit saw:see seen:see sent:send ' +
  'shelves:shelf slept:sleep sold:sell spent:spend stole:steal swam:swim taken:take threw:throw ' +
  'took:take used:use went:go women:woman won:win written:write wrote:write';

const IRREGULAR_STEMS = new Map(
  IRREGULAR_FORM_LIST.split(' ').map((pair) => pair.split(':') as [string, string]),
);

const MIN_INFLECTED_LENGTH = 4;

/** Maps the inflections of a lower-case word to one key: `bake`, `bakes` and `baked` give `bak`. */
export function stemWord(word: string): string {
  const regularForm = IRREGULAR_STEMS.get(word) ?? word;
  if (regularForm.length < MIN_INFLECTED_LENGTH) return regularForm;
  return regularForm
    .replace(/(?<![su])s$/, '')
    .replace(/(?<=...)(?:ing|ed|e)$/, '')
    .replace(/(?<=...)y$/, 'i')
    .replace(/(?<=..)([bdgmnpt])\1$/, '$1');
}
