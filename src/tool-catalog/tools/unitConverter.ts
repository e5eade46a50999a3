import { z } from 'zod';

import { isUnitId } from '../../math/units';
import { defineTextField, storedValueSchema, type ToolDefinition } from '../toolDefinition';

const unitIdSchema = z.string().refine(isUnitId);

export const unitConverterTool = {
  title: 'Unit Converter',
  inputSchema: z.object({
    value: defineTextField(),
    /** The inches of a value in feet, the ounces of a value in pounds, and so on. */
    minorValue: defineTextField(),
    fromUnitId: unitIdSchema.default('kilometer'),
    toUnitId: unitIdSchema.default('mile'),
  }),
  outputSchema: z.object({ convertedValue: storedValueSchema }),
} satisfies ToolDefinition;
