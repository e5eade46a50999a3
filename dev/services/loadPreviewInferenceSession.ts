import { Asset } from 'expo-asset';

import modelAsset from '../../assets/model/assistant.onnx';
import type { ModelSession } from '../../src/assistant/runModel';

/** Metro cannot bundle onnxruntime-web, so copyRuntimeFiles.mjs puts it in public/. */
const RUNTIME_URL = '/ort.wasm.bundle.min.mjs';

export async function loadPreviewInferenceSession(): Promise<ModelSession> {
  const { env, InferenceSession, Tensor }: typeof import('onnxruntime-web') = await import(
    /* @metro-ignore */ RUNTIME_URL
  );
  env.wasm.numThreads = 1;
  return { session: await InferenceSession.create(Asset.fromModule(modelAsset).uri), Tensor };
}
