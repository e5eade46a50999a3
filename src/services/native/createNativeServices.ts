import { createOnnxAssistant } from '../../assistant/createOnnxAssistant';
import { openDatabase } from '../../db/openDatabase';
import { createExpoServices } from '../expoServices';
import type { Services } from '../services';
import { createNativeDialect } from './createNativeDialect';
import { loadNativeInferenceSession } from './loadNativeInferenceSession';
import { nativeFileSharing } from './nativeFileSharing';
import { nativeHaptics } from './nativeHaptics';

export async function createNativeServices(): Promise<Services> {
  return {
    ...createExpoServices(),
    database: await openDatabase(createNativeDialect),
    assistant: createOnnxAssistant(loadNativeInferenceSession),
    fileSharing: nativeFileSharing,
    haptics: nativeHaptics,
  };
}
