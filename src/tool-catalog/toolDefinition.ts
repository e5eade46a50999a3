import { z } from 'zod';

export interface ToolDefinition {
  title: string;
  /** The form's fields. Each has a default, so parsing {} gives the initial form. */
  inputSchema: z.ZodObject;
  /** The results that a history entry records. */
  outputSchema: z.ZodType;
}

/** A text field of a form. Numbers in it use "." as the decimal mark in every locale. */
export function defineTextField(defaultText = ''): z.ZodDefault<z.ZodString> {
  return z.string().default(defaultText);
}

/** A result as canonical engine text, such as "1199.1" or "1/3". */
export const storedValueSchema = z.string().min(1);
