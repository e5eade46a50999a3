import { Asset } from 'expo-asset';
import { NativeModules } from 'react-native';

import modelAsset from '../../../assets/model/assistant.onnx';
import type { ModelSession } from '../../assistant/runModel';

/**
 * The package installs its bindings on import and throws when that fails, which Metro treats as
 * fatal. Installing them first turns that failure into a rejection.
 */
function installRuntimeBindings(): void {
  if ('OrtApi' in globalThis) return;
  const isInstalled = NativeModules.Onnxruntime?.install();
  if (!isInstalled) throw new Error(`NativeModules.Onnxruntime.install returned ${isInstalled}`);
}

export async function loadNativeInferenceSession(): Promise<ModelSession> {
  installRuntimeBindings();
  const { InferenceSession, Tensor } = await import('onnxruntime-react-native');
  // In a release build this resolves the file inside the app, without a network request.
  const { localUri } = await Asset.fromModule(modelAsset).downloadAsync();
  if (!localUri) throw new Error('The model asset has no localUri after downloadAsync');
  // The runtime strips the file: scheme but does not decode percent escapes.
  const session = await InferenceSession.create(decodeURI(localUri), { intraOpNumThreads: 1 });
  return { session, Tensor };
}
