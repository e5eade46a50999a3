import { z } from 'zod';

import { defineTextField, storedValueSchema, type ToolDefinition } from '../toolDefinition';

export const memoryVariablesTool = {
  title: 'Memory & Variables',
  inputSchema: z.object({ text: defineTextField() }),
  outputSchema: z.object({ result: storedValueSchema }),
} satisfies ToolDefinition;
