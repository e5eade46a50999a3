import bundledVocabulary from '../../assets/model/vocabulary.json';
import { MAX_QUESTION_LENGTH, type Assistant } from './assistant';
import { decodeInterpretation } from './decoding/decodeInterpretation';
import type { Vocabulary } from './decoding/vocabulary';
import { encodeQuestion } from './encoding/encodeQuestion';
import { extractEntities } from './entities/extractEntities';
import { composeExplanation } from './explanation/composeExplanation';
import { composeLabel } from './labels/composeLabel';
import { runModel, type ModelSession } from './runModel';

/**
 * loadInferenceSession runs at the first question, and again at the next one if it rejects.
 * vocabulary must come from the same export as the model.
 */
export function createOnnxAssistant(
  loadInferenceSession: () => Promise<ModelSession>,
  vocabulary: Vocabulary = bundledVocabulary,
): Assistant {
  let sessionPromise: Promise<ModelSession> | null = null;

  function getSession(): Promise<ModelSession> {
    sessionPromise ??= loadInferenceSession().catch((error: unknown) => {
      sessionPromise = null;
      throw error;
    });
    return sessionPromise;
  }

  return {
    async interpret(question, context) {
      if (question.length > MAX_QUESTION_LENGTH) {
        throw new RangeError(
          `question length must be at most ${MAX_QUESTION_LENGTH}, got ${question.length}`,
        );
      }
      const entities = extractEntities(question, context);
      const encoded = encodeQuestion(question, entities);
      const output = await runModel(await getSession(), encoded);
      const { entityTokenIndexes } = encoded;
      return decodeInterpretation(
        { question, entities, entityTokenIndexes, output, vocabulary },
        context,
      );
    },

    async *explain(topic) {
      // Each chunk is one word with the white space that follows it.
      yield* composeExplanation(topic).split(/(?<=\s)(?=\S)/);
    },

    async suggestLabel(subject) {
      return composeLabel(subject);
    },
  };
}
