import { defineUnits } from '../unit';
import {
  DAY,
  FOOT,
  IMPERIAL_GALLON,
  JULIAN_YEAR,
  MILE,
  NAUTICAL_MILE,
  POUND,
  SPEED_OF_LIGHT,
  US_GALLON,
} from './constants';

// prettier-ignore
export const MASS_UNITS = defineUnits('mass', [
  ['gram', 'Gram', 'g', '0.001', 'gm(s), gramme(s)'],
  ['kilogram', 'Kilogram', 'kg', '1', 'kgs, kilo(s), kilogramme(s)'],
  ['ounce', 'Ounce', 'oz', `${POUND}/16`, 'ozs, avoirdupois ounce(s)'],
  ['pound', 'Pound', 'lb', POUND, 'lbs, avoirdupois pound(s)'],
  ['stone', 'Stone', 'st', `14*${POUND}`, 'stones', { pluralName: 'Stone' }],
  ['milligram', 'Milligram', 'mg', '1E-6', 'mgs'],
  ['microgram', 'Microgram', 'µg', '1E-9', 'ug, mcg'],
  ['tonne', 'Metric tonne', 't', '1000', 'tonne(s), metric ton(s)'],
  ['us-ton', 'US short ton', 'US ton', `2000*${POUND}`, 'ton(s), short ton(s), us tons'],
  ['imperial-ton', 'Imperial long ton', 'imp ton', `2240*${POUND}`, 'long ton(s), imperial ton(s), uk ton(s)'],
  ['troy-ounce', 'Troy ounce', 'oz t', `480*${POUND}/7000`, 'troy oz, ozt'],
  ['carat', 'Carat', 'ct', '0.0002', 'metric carat(s)'],
  ['grain', 'Grain', 'gr', `${POUND}/7000`],
]);

// prettier-ignore
export const TEMPERATURE_UNITS = defineUnits('temperature', [
  ['celsius', 'Celsius', '°C', '1', 'C, centigrade, celcius, degree(s) Celsius, degree(s) C, deg C, degC, degree(s) centigrade, ℃', { offset: '273.15', pluralName: 'Celsius' }],
  ['fahrenheit', 'Fahrenheit', '°F', '5/9', 'F, farenheit, fahrenheight, degree(s) Fahrenheit, degree(s) F, deg F, degF, ℉', { offset: '459.67', pluralName: 'Fahrenheit' }],
  ['kelvin', 'Kelvin', 'K', '1', 'kelvins, degree(s) kelvin, °K', { pluralName: 'Kelvin' }],
  ['rankine', 'Rankine', '°R', '5/9', 'degree(s) Rankine', { pluralName: 'Rankine' }],
]);

// prettier-ignore
export const TIME_UNITS = defineUnits('time', [
  ['second', 'Second', 's', '1', 'sec(s)'],
  ['minute', 'Minute', 'min', '60', 'mins'],
  ['hour', 'Hour', 'h', '3600', 'hr(s)'],
  ['day', 'Day', 'd', DAY],
  ['week', 'Week', 'wk', `7*${DAY}`, 'wks'],
  ['month', 'Month', 'mo', `${JULIAN_YEAR}/12`, 'mos, mth(s)'],
  ['year', 'Year', 'yr', JULIAN_YEAR, 'yrs, Julian year(s)'],
  ['millisecond', 'Millisecond', 'ms', '0.001', 'msec(s)'],
  ['microsecond', 'Microsecond', 'µs', '1E-6'],
  ['nanosecond', 'Nanosecond', 'ns', '1E-9'],
  ['fortnight', 'Fortnight', 'fortnight', `14*${DAY}`],
  ['decade', 'Decade', 'decade', `10*${JULIAN_YEAR}`],
  ['century', 'Century', 'century', `100*${JULIAN_YEAR}`],
]);

// prettier-ignore
export const SPEED_UNITS = defineUnits('speed', [
  ['kilometer-per-hour', 'Kilometer per hour', 'km/h', '1000/3600', 'kph, kmh, kmph, km/hr, km per hour, km an hour, kilometer(s) an hour'],
  ['mile-per-hour', 'Mile per hour', 'mph', `${MILE}/3600`, 'mi/h, mi/hr, mile(s) an hour, mile(s)/hour, statute mile(s) per hour'],
  ['meter-per-second', 'Meter per second', 'm/s', '1', 'mps, m/sec, meter(s) a second'],
  ['foot-per-second', 'Foot per second', 'ft/s', FOOT, 'fps, ft/sec, ft per second, feet a second'],
  ['knot', 'Knot', 'kn', `${NAUTICAL_MILE}/3600`, 'kt(s)'],
  ['kilometer-per-second', 'Kilometer per second', 'km/s', '1000', 'km per second'],
  ['foot-per-minute', 'Foot per minute', 'ft/min', `${FOOT}/60`, 'fpm'],
  ['speed-of-light', 'Speed of light', 'c₀', SPEED_OF_LIGHT, 'light speed', { pluralName: 'Speed of light' }],
]);

// prettier-ignore
export const FUEL_ECONOMY_UNITS = defineUnits('fuel-economy', [
  ['mile-per-us-gallon', 'Mile per US gallon', 'mpg', `${MILE}/1000/${US_GALLON}`, 'mile(s) per gallon, us mpg, mpg us, mi/gal, mile(s) to the gallon'],
  ['liter-per-100-kilometers', 'Liter per 100 km', 'L/100 km', '100', 'l/100km, l per 100 km, l per 100km, liter(s) per 100km, liter(s)/100km, liter(s) per 100 kilometers', { isReciprocal: true }],
  ['kilometer-per-liter', 'Kilometer per liter', 'km/L', '1', 'kmpl, kpl, km per liter'],
  ['mile-per-imperial-gallon', 'Mile per imperial gallon', 'imp mpg', `${MILE}/1000/${IMPERIAL_GALLON}`, 'uk mpg, mpg uk, imperial mpg, mpg imperial, mile(s) per uk gallon'],
  ['mile-per-liter', 'Mile per liter', 'mi/L', `${MILE}/1000`],
]);
