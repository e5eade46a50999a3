export { calculateGcd } from './numbers/integers';
export { Rational } from './numbers/rational';
