import { FUNCTION_DEFINITIONS, isReservedName, isValidVariableName } from '../../engine';

const MAX_NAME_LENGTH = 16;

/** Returns why the name can't be used, or null when it can. */
export function validateVariableName(name: string, takenNames: readonly string[]): string | null {
  if (FUNCTION_DEFINITIONS.some((definition) => definition.name.toLowerCase() === name)) {
    return `“${name}” is a built-in function. Pick another name.`;
  }
  if (isReservedName(name)) return `“${name}” is a built-in name. Pick another name.`;
  if (takenNames.includes(name)) return `You already have a variable named “${name}”.`;
  if (isValidVariableName(name)) return null;
  if (!/^[a-z]/.test(name)) return 'Start the name with a letter from a to z.';
  if (name.length > MAX_NAME_LENGTH) return `Use ${MAX_NAME_LENGTH} characters or fewer.`;
  return 'Use only a to z, digits and underscores, with no spaces.';
}
