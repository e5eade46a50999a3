import { z } from 'zod';

import { defineTextField, type ToolDefinition } from '../toolDefinition';

export const datesTool = {
  title: 'Dates',
  inputSchema: z.object({
    mode: z.enum(['between', 'add']).default('between'),
    /** null stands for today. */
    startDate: z.iso.date().nullable().default(null),
    endDate: z.iso.date().nullable().default(null),
    direction: z.enum(['add', 'subtract']).default('add'),
    amount: defineTextField(),
    unit: z.enum(['days', 'weekdays', 'weeks', 'months', 'years']).default('days'),
  }),
  outputSchema: z.union([
    z.object({ totalDays: z.int(), weekdayCount: z.int() }),
    z.object({ date: z.iso.date() }),
  ]),
} satisfies ToolDefinition;
