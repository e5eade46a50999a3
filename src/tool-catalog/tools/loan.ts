import { z } from 'zod';

import { defineTextField, storedValueSchema, type ToolDefinition } from '../toolDefinition';

export const loanTool = {
  title: 'Loan & Mortgage',
  inputSchema: z.object({
    /** The amount before the down payment. */
    principal: defineTextField(),
    annualRatePercent: defineTextField(),
    years: defineTextField(),
    downPayment: defineTextField(),
    extraPayment: defineTextField(),
  }),
  outputSchema: z.object({
    monthlyPayment: storedValueSchema,
    totalInterest: storedValueSchema,
    totalPaid: storedValueSchema,
    paymentCount: z.int().positive(),
  }),
} satisfies ToolDefinition;
