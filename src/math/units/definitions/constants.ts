// Exact definitions as engine expressions, in meters, kilograms, liters, newtons and joules.
export const INCH = '0.0254';
export const FOOT = `(12*${INCH})`;
export const YARD = `(3*${FOOT})`;
export const MILE = `(5280*${FOOT})`;
export const NAUTICAL_MILE = '1852';
export const POUND = '0.45359237';
export const US_GALLON = `(231*1000*${INCH}^3)`;
export const IMPERIAL_GALLON = '4.54609';
export const STANDARD_GRAVITY = '9.80665';
export const POUND_FORCE = `(${POUND}*${STANDARD_GRAVITY})`;
export const BTU = '1055.05585262';
export const SPEED_OF_LIGHT = '299792458';
export const DAY = '86400';
export const JULIAN_YEAR = `(365.25*${DAY})`;
