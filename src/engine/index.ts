export type { EngineError, EngineErrorCode, Span } from './errors';
export { compileExpression } from './evaluation/compile';
export {
  evaluateExpression,
  evaluateExpressionAsync,
  evaluateFormula,
  evaluateLive,
  evaluateNode,
  evaluateNodeToDoublePrecision,
} from './evaluation/evaluate';
export type { EvaluationContext, EvaluationResult, Step, StepOperation } from './evaluation/types';
export { formatExpression, getDisplayTokens, toSuperscript } from './format/displayTokens';
export type { DisplayToken } from './format/displayTokens';
export { formatStep, getStepSource } from './format/formatStep';
export {
  formatInteger,
  formatMoney,
  formatMoreDigits,
  formatNumber,
  formatPercent,
  formatSignificant,
  formatValue,
  toFractionText,
  toInputText,
} from './format/formatValue';
export type { FormattedValue } from './format/formatValue';
export { DEFAULT_FORMAT_OPTIONS } from './format/notation';
export type { DecimalSeparator, FormatOptions, Notation } from './format/notation';
export { FUNCTION_DEFINITIONS } from './functions/registry';
export type { InputError } from './input/inputError';
export { normalizeInput } from './input/normalizeInput';
export { parseNumberInput } from './input/parseNumberInput';
export { parseNumberList } from './input/parseNumberList';
export { MAX_EXPRESSION_LENGTH, MAX_LIST_LENGTH, MAX_NESTING_DEPTH } from './limits';
export { toDecimalText, toRational } from './numbers/digits';
export { calculateGcd, calculateSafeGcd, isSafeInteger } from './numbers/integers';
export type { AngleUnit } from './numbers/pass';
export { Rational } from './numbers/rational';
export {
  deserializeValue,
  isStoredValue,
  serializeValue,
  toValueToken,
} from './numbers/storedText';
export { getExactRational, getSign, toNumber, toValue } from './numbers/value';
export type { Numeric, Value } from './numbers/value';
export { collectVariableNames } from './syntax/ast';
export type { BinaryOperation, ExpressionNode } from './syntax/ast';
export { isReservedName, isValidVariableName } from './syntax/names';
export { parseExpression } from './syntax/parser';
export { tokenizeExpression } from './syntax/tokenizer';
export type { Token } from './syntax/tokenizer';
