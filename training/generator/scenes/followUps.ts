import { pluralizeNoun } from '../../stories/inflection';
import { addAmounts, combineAmounts, type Amount, type Problem, type Scene } from './scene';

/** The fields `who`, `his` and `things`. */
type Fields = Record<string, string>;

function pickDivisor(scene: Scene, { value }: Amount): number {
  const divisors = Array.from({ length: 23 }, (_, index) => index + 2).filter(
    (divisor) => value % divisor === 0 && divisor < value,
  );
  // NaN makes the generator discard the scene.
  return divisors.length > 0 ? scene.random.pick(divisors) : NaN;
}

function askForGroupCount(scene: Scene, total: Amount, subjectFields: Fields): Problem {
  const size = scene.createNumber(pickDivisor(scene, total));
  const [group] = scene.pickRow('container');
  const fields = { ...subjectFields, size, group, groups: pluralizeNoun(group) };
  scene.addFact(
    '{who} ^(put|pack|sort|place|arrange|store) (them|them all|the {things}|all {his} {things}) (into|in|onto) {groups} (of {size}|with {size} (in|on) each [{group}]|, {size} (to a|per|in each) {group})|(each|a|one) {group} (^hold|^can (hold|fit)) {size} [{things}]|the {things} (come|go) in {groups} of {size}',
    fields,
  );
  const question = scene.render(
    'how many {groups} (^do {who} (use|need|fill|make)|are (needed|used|filled)|(can|will) {who} (fill|make))',
    fields,
  );
  return { question, answer: combineAmounts(total, '/', size) };
}

function askForShare(scene: Scene, total: Amount, subjectFields: Fields): Problem {
  const count = pickDivisor(scene, total);
  const firstCount =
    count > 3 && scene.random.nextBoolean(0.25) ? scene.random.nextInteger(2, count - 2) : count;
  const counts = [firstCount, count - firstCount]
    .filter((value) => value !== 0)
    .map((value) => scene.createNumber(value));
  const recipients = counts.map(({ source }) => `${source} ${scene.pickPlural('recipient')}`);
  const fields = { ...subjectFields, recipients: scene.joinList(recipients) };
  scene.addFact(
    '{who} ^(share|divide|split|distribute) (them|the {things}) <evenly> (among|between) {recipients}|(they|the {things}) are (shared|divided|split) <evenly> (among|by) {recipients}',
    fields,
  );
  const question = scene.render(
    'how many [{things}] (does|will|would) each [person] (get|receive|have)',
    fields,
  );
  return { question, answer: combineAmounts(total, '/', addAmounts(counts)) };
}

function askForProduct(scene: Scene, total: Amount, subjectFields: Fields): Problem {
  const rate = scene.createCount(20);
  const fields = {
    ...subjectFields,
    rate,
    parts: scene.render(
      'points|minutes|tickets|grams|pieces|seconds|tokens|ounces|stickers|calories',
    ),
  };
  const isMoney = scene.random.nextBoolean(0.5);
  scene.addFact(
    isMoney
      ? '(each|each one|each of the {things}|every one) (^cost|^be worth|^sell for|^earn {him}) (${rate}|{rate} dollars)|the {things} ^are (${rate}|{rate} dollars) <each>|{who} ^(charge|get|pay) (${rate}|{rate} dollars) for each [one]'
      : '(each|each one|each of the {things}) (^have|^take|^be worth|^need|^use) {rate} {parts}|there ^are {rate} {parts} (in|for) each [one]',
    fields,
  );
  const question = scene.render(
    isMoney
      ? '<howMuch> (is that|are they worth|do they (cost|come to)) [<total>]|<find> the total (cost|value|amount)'
      : 'how many {parts} (is that|are there|^do {who} (have|need|use|get)) [<total>]',
    fields,
  );
  return { question, answer: combineAmounts(total, '*', rate) };
}

/** Adds one fact that makes total the input of a multiplication or a division. */
export function askFollowUp(scene: Scene, total: Amount, subjectFields: Fields): Problem {
  return scene.random.pick([askForGroupCount, askForShare, askForProduct])(
    scene,
    total,
    subjectFields,
  );
}

/** Asks how far the larger amount exceeds the smaller. Templates use `{more}`, `{first}`, `{second}`. */
export function askForDifference(
  scene: Scene,
  pair: readonly { label: string; amount: Amount }[],
  template: string,
  fields: Record<string, string>,
): Problem {
  const [larger, smaller] = [...pair].sort(
    (first, second) => second.amount.value - first.amount.value,
  );
  const asksFewer = scene.random.nextBoolean(0.25);
  const [first, second] = asksFewer ? [smaller, larger] : [larger, smaller];
  const more = asksFewer ? scene.render('<fewer>') : 'more';
  return {
    question: scene.render(template, { ...fields, more, first: first.label, second: second.label }),
    answer: combineAmounts(larger.amount, '-', smaller.amount),
  };
}

export interface Kinds {
  /** Plural noun phrases: "red marbles", "pears". */
  names: string[];
  /** Names all the kinds together. */
  collectiveName: string;
  /** The last word of every name, when they share it. */
  sharedNoun: string | null;
}

export function pickKinds(scene: Scene, count: number, noun = scene.pickPlural('item')): Kinds {
  if (count === 1) return { names: [noun], collectiveName: noun, sharedNoun: null };
  if (scene.random.nextBoolean(0.45)) {
    const names = Array.from({ length: count }, () => `${scene.pickRow('color')[0]} ${noun}`);
    return { names, collectiveName: noun, sharedNoun: noun };
  }
  const names = [noun, ...Array.from({ length: count - 1 }, () => scene.pickPlural('item'))];
  const collectiveName = scene.random.pick([scene.joinList(names), 'items', 'things']);
  return { names, collectiveName, sharedNoun: null };
}

/** Returns "3 red marbles and 5 blue marbles", or "3 red and 5 blue marbles". */
export function listCounts(
  scene: Scene,
  kinds: Kinds,
  counts: readonly { kind: string; amount: Amount }[],
): string {
  const omitsNoun = kinds.sharedNoun !== null && scene.random.nextBoolean(0.55);
  return scene.joinList(
    counts.map(({ kind, amount }, index) => {
      const isShortened = omitsNoun && index < counts.length - 1;
      return `${amount.source} ${isShortened ? kind.split(' ')[0] : kind}`;
    }),
  );
}
