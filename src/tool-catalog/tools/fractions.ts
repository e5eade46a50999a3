import { z } from 'zod';

import { defineTextField, storedValueSchema, type ToolDefinition } from '../toolDefinition';

export const fractionsTool = {
  title: 'Exact Fractions',
  inputSchema: z.object({
    mode: z.enum(['calculate', 'convert']).default('calculate'),
    leftWhole: defineTextField(),
    leftNumerator: defineTextField(),
    leftDenominator: defineTextField(),
    operation: z.enum(['add', 'subtract', 'multiply', 'divide']).default('add'),
    rightWhole: defineTextField(),
    rightNumerator: defineTextField(),
    rightDenominator: defineTextField(),
    /** The decimal, repeating decimal, fraction or mixed number to convert. */
    value: defineTextField(),
  }),
  outputSchema: z.object({ result: storedValueSchema }),
} satisfies ToolDefinition;
