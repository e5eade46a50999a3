import type { Vocabulary } from '../../src/assistant/decoding/vocabulary';
import { encodeQuestion, type EncodedQuestion } from '../../src/assistant/encoding/encodeQuestion';
import type { ExtractionContext } from '../../src/assistant/entities/entity';
import { extractEntities } from '../../src/assistant/entities/extractEntities';
import { isOverlapping } from '../../src/assistant/entities/searchText';
import { createExpressionTarget } from './expression/createExpressionTarget';
import type { TrainingExample } from './trainingExample';
import { getLabelIndex } from './vocabulary';

/** Label indexes are null where the example gives no label. */
export interface EncodedExample extends EncodedQuestion {
  intentIndex: number;
  conceptIndex: number | null;
  /** One for each entity. */
  roleIndexes: number[] | null;
  expressionChoices: number[] | null;
}

export type EncodingFailure =
  'annotation_without_entity' | 'entity_with_two_roles' | 'unwritable_expression';

export const TRAINING_CONTEXT: ExtractionContext = {
  today: '2027-01-10',
  variables: {},
  decimalSeparator: '.',
};

/** Encodes example with the app's own extractor and encoder, and aligns its labels to the entities. */
export function encodeExample(
  example: TrainingExample,
  vocabulary: Vocabulary,
): EncodedExample | EncodingFailure {
  const entities = extractEntities(example.question, TRAINING_CONTEXT);
  const annotations = example.roles ?? [];
  const entityRoles = entities.map(({ span }) => [
    ...new Set(
      annotations.filter((annotation) => isOverlapping(annotation, span)).map(({ role }) => role),
    ),
  ]);
  if (
    !annotations.every((annotation) => entities.some(({ span }) => isOverlapping(annotation, span)))
  ) {
    return 'annotation_without_entity';
  }
  if (example.expression === null && entityRoles.some((roles) => roles.length > 1))
    return 'entity_with_two_roles';

  const encoded = encodeQuestion(example.question, entities);
  const isEntityAvailable = entityRoles.map((roles) => example.roles === null || roles.length > 0);
  const expressionChoices =
    example.expression === null
      ? null
      : createExpressionTarget(
          example.expression,
          entities,
          isEntityAvailable,
          encoded.entityTokenIndexes,
        );
  if (example.expression !== null && expressionChoices === null) return 'unwritable_expression';

  return {
    ...encoded,
    intentIndex: getLabelIndex(vocabulary, 'intents', example.intent),
    conceptIndex:
      example.intent === 'explain'
        ? getLabelIndex(vocabulary, 'concepts', example.conceptId)
        : null,
    roleIndexes:
      example.roles &&
      entityRoles.map((roles) => getLabelIndex(vocabulary, 'roles', roles[0] ?? null)),
    expressionChoices,
  };
}
