import { z } from 'zod';

import { defineTextField, storedValueSchema, type ToolDefinition } from '../toolDefinition';

export const savingsTool = {
  title: 'Savings & Growth',
  inputSchema: z.object({
    mode: z.enum(['future-value', 'goal', 'growth-rate']).default('future-value'),
    principal: defineTextField(),
    depositPerPeriod: defineTextField(),
    goal: defineTextField(),
    annualRatePercent: defineTextField(),
    years: defineTextField(),
    compounding: z
      .enum(['daily', 'weekly', 'monthly', 'quarterly', 'semiannual', 'yearly'])
      .default('monthly'),
    startValue: defineTextField(),
    endValue: defineTextField(),
  }),
  outputSchema: z.union([
    z.object({
      futureValue: storedValueSchema,
      depositPerPeriod: storedValueSchema,
      interest: storedValueSchema,
    }),
    z.object({ annualRatePercent: storedValueSchema }),
  ]),
} satisfies ToolDefinition;
