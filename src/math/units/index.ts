export { UNIT_CATEGORIES, type Unit, type UnitCategory } from './unit';
export { findUnits, getUnitsBySpelling, normalizeUnitName, searchUnits } from './unitLookup';
export { getCategoryUnits, getUnit, isUnitId } from './unitTable';
export { getMinorUnit, splitCompoundValue, splitMeasurementText } from './compoundUnits';
export {
  convertMeasurements,
  convertUnit,
  getBaseFactor,
  type ConversionErrorCode,
  type Measurement,
} from './convertUnit';
