import type { InferenceSession, TensorConstructor } from 'onnxruntime-react-native';

import { FEATURE_COLUMN_COUNT, type EncodedQuestion } from './encoding/encodeQuestion';

/** A session on the model file, and the Tensor class of the runtime that created it. */
export interface ModelSession {
  session: Pick<InferenceSession, 'run'>;
  Tensor: TensorConstructor;
}

/** Every score is a natural logarithm of a probability. */
export interface IntentPrediction {
  intentIndex: number;
  score: number;
  /** For each entity, the score of each role, given this intent. */
  roleScores: Float32Array[];
}

export interface ExpressionPrediction {
  choices: Int32Array;
  score: number;
}

/** Intents and expressions are ordered best first. */
export interface ModelOutput {
  intents: IntentPrediction[];
  conceptScores: Float32Array;
  expressions: ExpressionPrediction[];
}

/** Runs the graph that training/export.py writes. */
export async function runModel(
  { session, Tensor }: ModelSession,
  { features, tokenCount, entityTokenIndexes }: EncodedQuestion,
): Promise<ModelOutput> {
  const tokenFeatures = new Tensor('int32', features, [tokenCount, FEATURE_COLUMN_COUNT]);
  const outputs = await session.run({ tokenFeatures });
  const intentScores = outputs.intentScores.data as Float32Array;
  const roleScores = outputs.roleScores.data as Float32Array;
  const roleCount = outputs.roleScores.dims[2];
  const expressions = outputs.expressions.data as Int32Array;
  const stepCount = outputs.expressions.dims[1];

  return {
    intents: Array.from(outputs.intents.data as Int32Array, (intentIndex, rank) => ({
      intentIndex,
      score: intentScores[rank],
      roleScores: entityTokenIndexes.map((tokenIndex) => {
        const start = (rank * tokenCount + tokenIndex) * roleCount;
        return roleScores.slice(start, start + roleCount);
      }),
    })),
    conceptScores: outputs.conceptScores.data as Float32Array,
    expressions: Array.from(outputs.expressionScores.data as Float32Array, (score, rank) => ({
      choices: expressions.slice(rank * stepCount, (rank + 1) * stepCount),
      score,
    })),
  };
}
