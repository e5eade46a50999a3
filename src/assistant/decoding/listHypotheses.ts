import type { Entity } from '../entities/entity';
import { getIntent, INTENT_IDS } from '../intents/registry';
import { DECLINING_INTENTS, OUT_OF_SCOPE_INTENT } from '../interpretation';
import type { IntentPrediction, ModelOutput } from '../runModel';
import { assignRoles, listRoleOptions } from './assignRoles';
import { createFormula, listEntityIndexes } from './formula';
import type { Vocabulary } from './vocabulary';

/** One reading of the question, before the engine has checked it. */
export interface Hypothesis {
  intent: string;
  /** One for each entity; null for an unused entity. */
  roles: (string | null)[];
  formula: string | null;
  conceptId: string | null;
  probability: number;
}

export interface DecodingInput {
  question: string;
  entities: readonly Entity[];
  entityTokenIndexes: readonly number[];
  output: ModelOutput;
  vocabulary: Vocabulary;
}

const MIN_CONCEPT_PROBABILITY = 0.45;

function createHypothesis(intent: string, probability: number): Hypothesis {
  return { intent, roles: [], formula: null, conceptId: null, probability };
}

/** A concept that the library lacks is declined, and never answered with a similar one. */
function listConcepts({ output, vocabulary }: DecodingInput): Hypothesis[] {
  const hypotheses = vocabulary.concepts
    .map((conceptId, index) => ({
      ...createHypothesis('explain', Math.exp(output.conceptScores[index])),
      conceptId,
    }))
    .filter(
      ({ conceptId, probability }) => conceptId !== null && probability >= MIN_CONCEPT_PROBABILITY,
    );
  return hypotheses.length > 0 ? hypotheses : [createHypothesis(OUT_OF_SCOPE_INTENT, 1)];
}

/** The expression decides which entities are used; the role head only labels them. */
function listExpressions(
  input: DecodingInput,
  intent: string,
  { roleScores }: IntentPrediction,
): Hypothesis[] {
  const labelRoles = input.entities.map((entity, index) => {
    const options = listRoleOptions(
      entity,
      roleScores[index],
      getIntent(intent).roles,
      input.vocabulary,
    );
    return options.find(({ role }) => role !== null)?.role?.id ?? null;
  });
  return input.output.expressions.flatMap(({ choices, score }) => {
    const formula = createFormula(choices, input.entityTokenIndexes);
    const usedIndexes = formula === null ? [] : listEntityIndexes(formula);
    if (usedIndexes.length === 0 && !formula?.match(/pi|e\b/)) return [];
    const roles = labelRoles.map((role, index) => (usedIndexes.includes(index) ? role : null));
    return [{ ...createHypothesis(intent, Math.exp(score)), roles, formula }];
  });
}

/** Each probability is conditional on the intent. */
function listIntentHypotheses(input: DecodingInput, prediction: IntentPrediction): Hypothesis[] {
  const intent = input.vocabulary.intents[prediction.intentIndex];
  if (DECLINING_INTENTS.includes(intent)) return [createHypothesis(intent, 1)];
  if (intent === 'explain') return listConcepts(input);
  // The intent head has spare outputs with no label.
  if (!INTENT_IDS.includes(intent)) return [];
  const { usesExpression, roles } = getIntent(intent);
  if (usesExpression) return listExpressions(input, intent, prediction);
  return assignRoles(input.entities, prediction.roleScores, roles, input.vocabulary).map(
    (assignment) => ({
      ...createHypothesis(intent, assignment.probability),
      roles: assignment.roles,
    }),
  );
}

/** Combines the model's heads into complete readings, most probable first. */
export function listHypotheses(input: DecodingInput): Hypothesis[] {
  return input.output.intents
    .flatMap((prediction) =>
      listIntentHypotheses(input, prediction).map((hypothesis) => ({
        ...hypothesis,
        probability: hypothesis.probability * Math.exp(prediction.score),
      })),
    )
    .sort((first, second) => second.probability - first.probability);
}
