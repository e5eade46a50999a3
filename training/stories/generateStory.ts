import { createRandom, type Random } from '../generator/template/random';
import type { TrainingExample } from '../generator/trainingExample';
import { deriveFormula, listOmittedTerms, listVariables, VARIABLE_PATTERN } from './deriveFormula';
import { expandTemplate } from './expandTemplate';
import { STORIES } from './families';
import { formatLiterals, insertLiterals } from './formatNumbers';
import { inflectText } from './inflection';
import { insertPeople } from './insertPeople';
import { insertWords } from './insertWords';
import { capitalizeSentences, joinSentences, normalizeSpacing } from './joinSentences';
import { embellishFact, paraphraseSentence } from './paraphraseSentence';
import { evaluateFormula, sampleNumberStyle, sampleVariables } from './sampleVariables';
import type { Story } from './story';

/** Sentences with their choices resolved and their placeholders unfilled. The last one asks. */
interface Draft {
  sentences: string[];
  statedVariables: string[];
  formula: string;
}

const MAX_ATTEMPT_COUNT = 2000;
const MAX_FACT_ATTEMPT_COUNT = 4;
const VAGUE_PROBABILITY = 0.15;
const DISTRACTOR_PROBABILITY = 0.3;
/** For a story with no distractors of its own, whose irrelevant numbers are less instructive. */
const ASIDE_PROBABILITY = 0.12;
const OPENING_PROBABILITY = 0.12;
const PAST_TENSE_PROBABILITY = 0.6;

const WEIGHTED_STORIES = STORIES.flatMap((story) => Array<Story>(story.weight ?? 1).fill(story));
const derivedFormulas = new Map<string, string | null>();

export function generateStory(nextFloat: () => number): TrainingExample {
  const random = createRandom(nextFloat);
  const story = random.pick(WEIGHTED_STORIES);
  const targets = Object.keys(story.questions);
  return renderStory(story, random.pick([targets[0], ...targets]), random);
}

/** Renders a problem that asks for target, which is a key of story.questions. */
export function renderStory(story: Story, target: string, random: Random): TrainingExample {
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    const draft = createDraft(story, target, random);
    const example = draft && fillDraft(draft, story, target, random);
    if (example) return example;
  }
  throw new Error(`Story ${story.id} has no solvable rendering for target "${target}"`);
}

function createDraft(story: Story, target: string, random: Random): Draft | null {
  const orderedFacts = story.facts.map((fact) => expandFact(fact, story, target, random));
  const facts = story.isUnordered ? random.shuffle(orderedFacts) : orderedFacts;
  if (random.nextBoolean(story.distractors ? DISTRACTOR_PROBABILITY : ASIDE_PROBABILITY)) {
    const distractor = expandFact(story.distractors ?? '<aside>', story, target, random);
    facts.splice(random.nextInteger(0, facts.length), 0, distractor);
  }
  if (story.introduction) facts.unshift(expandFact(story.introduction, story, target, random));
  if (random.nextBoolean(OPENING_PROBABILITY)) facts.unshift(expandTemplate('<opening>', random));
  // A question template may start with facts of its own.
  const sentences = [...facts, expandTemplate(story.questions[target], random)]
    .flatMap((text) => text.split('. '))
    .map((sentence) => sentence.trim())
    .filter(Boolean);
  const text = sentences.join(' ');

  const statedVariables = ['x', 'y', ...Object.keys(story.variables)].filter((name) =>
    text.includes(`{${name}}`),
  );
  const cacheKey = `${story.id} ${target} ${statedVariables.join()}`;
  if (!derivedFormulas.has(cacheKey)) {
    derivedFormulas.set(cacheKey, deriveFormula(story, target, statedVariables));
  }
  const formula = derivedFormulas.get(cacheKey);
  return formula ? { sentences, statedVariables, formula } : null;
}

/** Returns '' when the fact cannot be told without stating the target's value. */
function expandFact(template: string, story: Story, target: string, random: Random): string {
  for (let attempt = 0; attempt < MAX_FACT_ATTEMPT_COUNT; attempt++) {
    const fact = expandTemplate(template, random).replace(/(\$?)\{(\w+)\?\}/g, (_, sign, name) => {
      // An unstated optional term counts as 0, so it cannot be "some".
      const canBeVague = !story.optionalTerms?.includes(name);
      const isVague = name === target || (canBeVague && random.nextBoolean(VAGUE_PROBABILITY));
      if (!isVague) return `${sign}{${name}}`;
      return sign ? 'some money' : 'some';
    });
    if (!fact.includes(`{${target}}`)) return fact.trim();
  }
  return '';
}

function fillDraft(
  { sentences, statedVariables, formula }: Draft,
  story: Story,
  target: string,
  random: Random,
): TrainingExample | null {
  const style = sampleNumberStyle(random);
  const omittedTerms = listOmittedTerms(story, statedVariables);
  const values = sampleVariables(story, omittedTerms, style, random);
  const storyValues = [...values]
    .filter(([name]) => !omittedTerms.includes(name))
    .map(([, value]) => value);
  const allValues = [...storyValues, evaluateFormula(formula, values)];
  if (!allValues.every((value) => Number.isFinite(value) && (story.isSigned || value > 0))) {
    return null;
  }
  const literals = formatLiterals(story, statedVariables, values, style, random);
  if (!literals) return null;

  const paraphrases = sentences.map((sentence) => paraphraseSentence(sentence, random));
  const facts = paraphrases
    .slice(0, -1)
    .map((fact) => embellishFact(fact, statedVariables, random));
  const text = insertPeople(joinSentences(facts, paraphrases[facts.length], random), random);
  const wordedText = normalizeSpacing(insertWords(text, story, statedVariables, random));
  const inflectedText = inflectText(wordedText, random.nextBoolean(PAST_TENSE_PROBABILITY));
  return {
    ...insertLiterals(capitalizeSentences(inflectedText), literals, listVariables(formula), random),
    intent: 'word_arithmetic',
    expression: formula.replace(VARIABLE_PATTERN, (name) => literals.get(name)?.source ?? name),
    conceptId: null,
    groupId: `story/${story.id}/${target}`,
  };
}
