const SMALL_NUMBERS = (
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen ' +
  'fifteen sixteen seventeen eighteen nineteen'
).split(' ');
const TENS = ['', '', ...'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ')];
const SCALES = [
  { size: 1e9, name: 'billion' },
  { size: 1e6, name: 'million' },
  { size: 1e3, name: 'thousand' },
  { size: 100, name: 'hundred' },
];

/** Spells a non-negative integer; tensSeparator goes between "twenty" and "one". */
export function spellInteger(value: number, tensSeparator: string): string {
  const scale = SCALES.find(({ size }) => value >= size);
  if (scale) {
    const head = `${spellInteger(Math.floor(value / scale.size), tensSeparator)} ${scale.name}`;
    const remainder = value % scale.size;
    return remainder === 0 ? head : `${head} ${spellInteger(remainder, tensSeparator)}`;
  }
  if (value < 20) return SMALL_NUMBERS[value];
  const tens = TENS[Math.floor(value / 10)];
  return value % 10 === 0 ? tens : tens + tensSeparator + SMALL_NUMBERS[value % 10];
}

export function formatOrdinal(value: number): string {
  const isTeen = value % 100 >= 11 && value % 100 <= 13;
  return value + (isTeen ? 'th' : (['th', 'st', 'nd', 'rd'][value % 10] ?? 'th'));
}
