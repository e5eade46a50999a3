import { defineUnits } from '../unit';
import {
  FOOT,
  IMPERIAL_GALLON,
  INCH,
  JULIAN_YEAR,
  MILE,
  NAUTICAL_MILE,
  SPEED_OF_LIGHT,
  US_GALLON,
  YARD,
} from './constants';

// prettier-ignore
export const LENGTH_UNITS = defineUnits('length', [
  ['millimeter', 'Millimeter', 'mm', '0.001', 'mms'],
  ['centimeter', 'Centimeter', 'cm', '0.01', 'cms'],
  ['meter', 'Meter', 'm', '1', 'mtr(s)'],
  ['kilometer', 'Kilometer', 'km', '1000', 'kms, klick(s)'],
  ['inch', 'Inch', 'in', INCH, 'ins, "'],
  ['foot', 'Foot', 'ft', FOOT, "international foot, '"],
  ['yard', 'Yard', 'yd', YARD, 'yds'],
  ['mile', 'Mile', 'mi', MILE, 'statute mile(s)'],
  ['nautical-mile', 'Nautical mile', 'nmi', NAUTICAL_MILE, 'sea mile(s)'],
  ['nanometer', 'Nanometer', 'nm', '1E-9'],
  ['micrometer', 'Micrometer', 'µm', '1E-6', 'um, micron(s)'],
  ['decimeter', 'Decimeter', 'dm', '0.1'],
  ['angstrom', 'Angstrom', 'Å', '1E-10'],
  ['thou', 'Thou', 'thou', `${INCH}/1000`, '', { pluralName: 'Thou' }],
  ['fathom', 'Fathom', 'ftm', `6*${FOOT}`],
  ['furlong', 'Furlong', 'fur', `${MILE}/8`],
  ['astronomical-unit', 'Astronomical unit', 'au', '149597870700'],
  ['light-year', 'Light-year', 'ly', `${SPEED_OF_LIGHT}*${JULIAN_YEAR}`, 'lightyear(s)'],
  ['parsec', 'Parsec', 'pc', '149597870700*648000/pi'],
]);

// prettier-ignore
export const AREA_UNITS = defineUnits('area', [
  ['square-meter', 'Square meter', 'm²', '1', 'sq m, sqm, square m, sq meter(s), meter(s) squared'],
  ['square-foot', 'Square foot', 'ft²', `${FOOT}^2`, 'sq ft, sqft, square ft, sq feet, sq foot, feet squared'],
  ['acre', 'Acre', 'ac', `43560*${FOOT}^2`, 'international acre(s)'],
  ['hectare', 'Hectare', 'ha', '10000'],
  ['square-kilometer', 'Square kilometer', 'km²', '1E6', 'sq km, sqkm, square km, sq kilometer(s), kilometer(s) squared'],
  ['square-mile', 'Square mile', 'mi²', `${MILE}^2`, 'sq mi, sqmi, sq mile(s), square statute mile(s), mile(s) squared'],
  ['square-yard', 'Square yard', 'yd²', `${YARD}^2`, 'sq yd(s), sqyd, sq yard(s), yard(s) squared'],
  ['square-inch', 'Square inch', 'in²', `${INCH}^2`, 'sq in, sqin, sq inch, sq inches, inches squared'],
  ['square-centimeter', 'Square centimeter', 'cm²', '1E-4', 'sq cm, sqcm, square cm, centimeter(s) squared'],
  ['square-millimeter', 'Square millimeter', 'mm²', '1E-6', 'sq mm, square mm, millimeter(s) squared'],
]);

// prettier-ignore
export const VOLUME_UNITS = defineUnits('volume', [
  ['milliliter', 'Milliliter', 'mL', '0.001', 'mls'],
  ['liter', 'Liter', 'L', '1', 'ltr(s)'],
  ['us-teaspoon', 'US teaspoon', 'tsp', `${US_GALLON}/768`, 'teaspoon(s), tea spoon(s), tsps, teaspoonful(s)'],
  ['us-tablespoon', 'US tablespoon', 'tbsp', `${US_GALLON}/256`, 'tablespoon(s), table spoon(s), tbsps, tbs, tbl, tblsp, tablespoonful(s)'],
  ['us-fluid-ounce', 'US fluid ounce', 'fl oz', `${US_GALLON}/128`, 'fluid ounce(s), fluid oz, fl ounce(s), floz, us fl oz, liquid ounce(s)'],
  ['us-cup', 'US cup', 'cup', `${US_GALLON}/16`, 'cups, US customary cup(s), cupful(s)'],
  ['us-pint', 'US pint', 'pt', `${US_GALLON}/8`, 'pint(s), pts, US liquid pint(s)'],
  ['us-quart', 'US quart', 'qt', `${US_GALLON}/4`, 'quart(s), qts, US liquid quart(s)'],
  ['us-gallon', 'US gallon', 'gal', US_GALLON, 'gallon(s), gals, us gal, american gallon(s)'],
  ['imperial-fluid-ounce', 'Imperial fluid ounce', 'imp fl oz', `${IMPERIAL_GALLON}/160`, 'uk fluid ounce(s), uk fl oz, imperial fl oz'],
  ['imperial-pint', 'Imperial pint', 'imp pt', `${IMPERIAL_GALLON}/8`, 'uk pint(s), british pint(s)'],
  ['imperial-quart', 'Imperial quart', 'imp qt', `${IMPERIAL_GALLON}/4`, 'uk quart(s), british quart(s)'],
  ['imperial-gallon', 'Imperial gallon', 'imp gal', IMPERIAL_GALLON, 'uk gallon(s), uk gal, british gallon(s)'],
  ['metric-teaspoon', 'Metric teaspoon', 'metric tsp', '0.005', 'uk teaspoon(s)'],
  ['metric-tablespoon', 'Metric tablespoon', 'metric tbsp', '0.015', 'uk tablespoon(s)'],
  ['metric-cup', 'Metric cup', 'metric cup', '0.25', 'australian cup(s)'],
  ['centiliter', 'Centiliter', 'cL', '0.01'],
  ['deciliter', 'Deciliter', 'dL', '0.1'],
  ['cubic-centimeter', 'Cubic centimeter', 'cm³', '0.001', 'cc(s), cu cm, cubic cm'],
  ['cubic-meter', 'Cubic meter', 'm³', '1000', 'cu m, cubic m, meter(s) cubed'],
  ['cubic-inch', 'Cubic inch', 'in³', `1000*${INCH}^3`, 'cu in, cubic in'],
  ['cubic-foot', 'Cubic foot', 'ft³', `1000*${FOOT}^3`, 'cu ft, cuft, cubic ft'],
  ['cubic-yard', 'Cubic yard', 'yd³', `1000*${YARD}^3`, 'cu yd(s), cubic yd(s)'],
  ['oil-barrel', 'Oil barrel', 'bbl', `42*${US_GALLON}`, 'barrel(s), US oil barrel(s), petroleum barrel(s)'],
]);

// prettier-ignore
export const ANGLE_UNITS = defineUnits('angle', [
  ['degree', 'Degree', '°', 'pi/180', 'deg(s)'],
  ['radian', 'Radian', 'rad', '1', 'rads'],
  ['gradian', 'Gradian', 'grad', 'pi/200', 'grads, gon(s)'],
  ['revolution', 'Revolution', 'rev', '2*pi', 'revs, turn(s), rotation(s), full circle(s)'],
  ['arcminute', 'Arcminute', 'arcmin', 'pi/10800', 'arc minute(s), minute(s) of arc'],
  ['arcsecond', 'Arcsecond', 'arcsec', 'pi/648000', 'arc second(s), second(s) of arc'],
  ['milliradian', 'Milliradian', 'mrad', '0.001'],
]);
