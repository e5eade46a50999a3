import { inflectText } from '../../stories/inflection';
import { capitalizeSentences, joinSentences, normalizeSpacing } from '../../stories/joinSentences';
import { spellInteger } from '../template/numberWords';
import type { Random } from '../template/random';
import type { RoleAnnotation, TrainingExample } from '../trainingExample';
import { composeInventory } from './inventory';
import { composePurchases } from './purchases';
import { composeComparison, composeGroups, composeNamedPeople } from './relations';
import { Scene, type Problem } from './scene';
import { composeTally } from './tally';

type Composer = (scene: Scene) => Problem | null;

const COMPOSER_WEIGHTS: readonly [Composer, number][] = [
  [composeInventory, 22],
  [composeTally, 12],
  [composePurchases, 5],
  [composeComparison, 6],
  [composeGroups, 3],
  [composeNamedPeople, 2],
];
const COMPOSERS = COMPOSER_WEIGHTS.flatMap(([composer, weight]) =>
  Array<Composer>(weight).fill(composer),
);
const NUMBER_PATTERN = /@(\d+)/g;
const MAX_NUMBER_COUNT = 6;
const MAX_SPELLED_VALUE = 12;
const SPELLED_NUMBER_PROBABILITY = 0.08;
const OPENING_PROBABILITY = 0.12;
const OPENING =
  'it (is|was) (a (busy|sunny|rainy|quiet) day|time for {event})|the {business} (is|was) (holding|preparing for) {event}|(everyone|the family|the class) (is|was) (busy|out) {hobby}|there (is|was) {event} (in town|at school)';

function isUsable(scene: Scene, { answer }: Problem): boolean {
  const usesOneNumber = /^\(*@\d+\)*$/.test(answer.source);
  return (
    answer.value > 0 &&
    scene.numbers.length <= MAX_NUMBER_COUNT &&
    (!usesOneNumber || scene.random.nextBoolean(0.03))
  );
}

function renderExample(
  scene: Scene,
  { question, answer }: Problem,
  groupId: string,
): TrainingExample {
  const { random, numbers, facts } = scene;
  if (random.nextBoolean(OPENING_PROBABILITY)) facts.unshift(scene.render(OPENING));
  const isPastTense = /\b(?:did|were)\b/.test(question) || random.nextBoolean(0.5);
  const sentences = joinSentences(facts.map(normalizeSpacing), normalizeSpacing(question), random);
  const text = capitalizeSentences(inflectText(sentences, isPastTense));

  const usedMarkers: readonly string[] = answer.source.match(NUMBER_PATTERN) ?? [];
  const roles: RoleAnnotation[] = [];
  let offset = 0;
  const filledText = text.replace(
    NUMBER_PATTERN,
    (marker, numberIndex: string, markerStart: number) => {
      const value = numbers[Number(numberIndex)];
      const canBeSpelled =
        Number.isInteger(value) && value <= MAX_SPELLED_VALUE && text[markerStart - 1] !== '$';
      const literal =
        canBeSpelled && random.nextBoolean(SPELLED_NUMBER_PROBABILITY)
          ? spellInteger(value, '-')
          : String(value);
      const start = markerStart + offset;
      if (usedMarkers.includes(marker))
        roles.push({ role: 'operand', start, end: start + literal.length });
      offset += literal.length - marker.length;
      return literal;
    },
  );
  const expression = answer.source.replace(NUMBER_PATTERN, (_, numberIndex: string) =>
    String(numbers[Number(numberIndex)]),
  );
  return {
    question: filledText,
    intent: 'word_arithmetic',
    roles,
    expression,
    conceptId: null,
    groupId,
  };
}

/**
 * Composes a word problem from independent random facts and a question about any of them. A story
 * template fixes which numbers matter, so a model can guess from its shape; here it has to read.
 */
export function generateScene(random: Random): TrainingExample {
  const composer = random.pick(COMPOSERS);
  for (;;) {
    const scene = new Scene(random);
    const problem = composer(scene);
    if (problem && isUsable(scene, problem))
      return renderExample(scene, problem, `scene/${composer.name}`);
  }
}
