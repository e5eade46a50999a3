import { randomUUID } from 'node:crypto';

import type { ExportFile, Services } from '../src/services/services';
import { createFakeAssistant } from './createFakeAssistant';

export const TEST_DATE = new Date(2027, 0, 10, 9, 41);

export interface TestServices extends Services {
  /** Every file handed to the share sheet, with its chunks joined. */
  sharedFiles: { fileName: string; mimeType: string; text: string }[];
}

/** In-memory stand-ins around a real database. The haptics function is a Jest mock. */
export function createTestServices(
  overrides: Partial<Services> & Pick<Services, 'database'>,
): TestServices {
  const sharedFiles: TestServices['sharedFiles'] = [];
  let clipboardText = '';

  async function shareFile({ fileName, mimeType, chunks }: ExportFile): Promise<void> {
    let text = '';
    for await (const chunk of chunks) text += chunk;
    sharedFiles.push({ fileName, mimeType, text });
  }

  return {
    sharedFiles,
    assistant: createFakeAssistant(),
    fileSharing: { shareFile, deleteExportedFiles: jest.fn(async () => undefined) },
    clipboard: {
      readText: async () => clipboardText,
      writeText: async (text) => void (clipboardText = text),
    },
    haptics: { playFeedback: jest.fn() },
    locale: {
      languageTag: 'en-US',
      decimalSeparator: '.',
      groupSeparator: ',',
      uses24HourClock: false,
    },
    clock: { getCurrentDate: () => TEST_DATE },
    createId: randomUUID,
    ...overrides,
  };
}
