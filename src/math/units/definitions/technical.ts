import { defineUnits } from '../unit';
import { BTU, FOOT, INCH, POUND_FORCE, STANDARD_GRAVITY } from './constants';

const MILLIMETER_OF_MERCURY = `(13.5951*${STANDARD_GRAVITY})`;

// Bytes precede bits, so that lower-case "mb" and "gb" resolve to bytes first.
// prettier-ignore
export const DATA_UNITS = defineUnits('data', [
  ['byte', 'Byte', 'B', '8'],
  ['kilobyte', 'Kilobyte', 'kB', '8E3'],
  ['megabyte', 'Megabyte', 'MB', '8E6', 'meg(s), mbs'],
  ['gigabyte', 'Gigabyte', 'GB', '8E9', 'gig(s), gbs'],
  ['terabyte', 'Terabyte', 'TB', '8E12'],
  ['petabyte', 'Petabyte', 'PB', '8E15'],
  ['kibibyte', 'Kibibyte', 'KiB', '8*2^10'],
  ['mebibyte', 'Mebibyte', 'MiB', '8*2^20'],
  ['gibibyte', 'Gibibyte', 'GiB', '8*2^30'],
  ['tebibyte', 'Tebibyte', 'TiB', '8*2^40'],
  ['pebibyte', 'Pebibyte', 'PiB', '8*2^50'],
  ['bit', 'Bit', 'bit', '1'],
  ['kilobit', 'Kilobit', 'kbit', '1E3', 'kbits'],
  ['megabit', 'Megabit', 'Mbit', '1E6', 'mbits'],
  ['gigabit', 'Gigabit', 'Gbit', '1E9', 'gbits'],
  ['terabit', 'Terabit', 'Tbit', '1E12'],
]);

// prettier-ignore
export const ENERGY_UNITS = defineUnits('energy', [
  ['joule', 'Joule', 'J', '1'],
  ['kilojoule', 'Kilojoule', 'kJ', '1000'],
  ['calorie', 'Calorie', 'cal', '4.184', 'cals, thermochemical calorie(s)'],
  ['kilocalorie', 'Kilocalorie', 'kcal', '4184', 'kcals, food calorie(s), thermochemical kilocalorie(s)'],
  ['watt-hour', 'Watt-hour', 'Wh', '3600'],
  ['kilowatt-hour', 'Kilowatt-hour', 'kWh', '3.6E6', 'kw h, kw hour(s)'],
  ['btu', 'British thermal unit', 'BTU', BTU, 'btus, International Table British thermal unit'],
  ['megajoule', 'Megajoule', 'MJ', '1E6'],
  ['megawatt-hour', 'Megawatt-hour', 'MWh', '3.6E9'],
  ['therm', 'Therm', 'thm', `100000*${BTU}`],
  ['foot-pound', 'Foot-pound', 'ft·lbf', `${FOOT}*${POUND_FORCE}`, 'ft lb(s), ft lbf, foot-pound force'],
  ['electronvolt', 'Electronvolt', 'eV', '1.602176634E-19', 'electron volt(s)'],
  ['erg', 'Erg', 'erg', '1E-7'],
]);

// prettier-ignore
export const POWER_UNITS = defineUnits('power', [
  ['watt', 'Watt', 'W', '1'],
  ['kilowatt', 'Kilowatt', 'kW', '1000'],
  ['horsepower', 'Horsepower', 'hp', `550*${FOOT}*${POUND_FORCE}`, 'bhp, horse power, mechanical horsepower', { pluralName: 'Horsepower' }],
  ['metric-horsepower', 'Metric horsepower', 'PS', `75*${STANDARD_GRAVITY}`, 'metric hp', { pluralName: 'Metric horsepower' }],
  ['btu-per-hour', 'BTU per hour', 'BTU/h', `${BTU}/3600`, 'btu/hr, btuh, International Table British thermal unit per hour'],
  ['megawatt', 'Megawatt', 'MW', '1E6'],
  ['gigawatt', 'Gigawatt', 'GW', '1E9'],
  ['milliwatt', 'Milliwatt', 'mW', '0.001'],
  ['refrigeration-ton', 'Ton of refrigeration', 'TR', `12000*${BTU}/3600`, 'refrigeration ton(s)'],
]);

// prettier-ignore
export const PRESSURE_UNITS = defineUnits('pressure', [
  ['bar', 'Bar', 'bar', '1E5'],
  ['psi', 'Pound per square inch', 'psi', `${POUND_FORCE}/${INCH}^2`, 'pound(s)-force per square inch, lb/in2'],
  ['kilopascal', 'Kilopascal', 'kPa', '1000'],
  ['atmosphere', 'Atmosphere', 'atm', '101325', 'standard atmosphere(s)'],
  ['pascal', 'Pascal', 'Pa', '1'],
  ['hectopascal', 'Hectopascal', 'hPa', '100'],
  ['megapascal', 'Megapascal', 'MPa', '1E6'],
  ['millibar', 'Millibar', 'mbar', '100'],
  ['millimeter-of-mercury', 'Millimeter of mercury', 'mmHg', MILLIMETER_OF_MERCURY, 'mm hg, mm of mercury, conventional millimeter of mercury'],
  ['inch-of-mercury', 'Inch of mercury', 'inHg', `25.4*${MILLIMETER_OF_MERCURY}`, 'conventional inch of mercury'],
  ['torr', 'Torr', 'Torr', '101325/760', '', { pluralName: 'Torr' }],
]);
