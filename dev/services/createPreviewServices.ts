import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

import { createOnnxAssistant } from '../../src/assistant/createOnnxAssistant';
import { openDatabase } from '../../src/db/openDatabase';
import { createExpoServices } from '../../src/services/expoServices';
import type { Services } from '../../src/services/services';
import { createPreviewDialect } from './createPreviewDialect';
import { downloadFileSharing } from './downloadFileSharing';
import { FAKE_ASSISTANTS } from './fakeAssistants';
import { loadPreviewInferenceSession } from './loadPreviewInferenceSession';

/** `?assistant=fake|unsure|unavailable|timeout` and `?database=corrupt` select stand-ins. */
export async function createPreviewServices(): Promise<Services> {
  const parameters = new URLSearchParams(location.search);
  const [database] = await Promise.all([
    parameters.get('database') === 'corrupt'
      ? ({ status: 'corrupt' } as const)
      : openDatabase(createPreviewDialect),
    LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` }),
  ]);
  return {
    ...createExpoServices(),
    database,
    assistant:
      FAKE_ASSISTANTS[parameters.get('assistant') ?? ''] ??
      createOnnxAssistant(loadPreviewInferenceSession),
    fileSharing: downloadFileSharing,
    haptics: { playFeedback: () => undefined },
  };
}
