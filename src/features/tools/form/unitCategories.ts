import type { UnitCategory } from '../../../math/units';

export const CATEGORY_LABELS: Record<UnitCategory, string> = {
  length: 'Length',
  mass: 'Mass',
  temperature: 'Temperature',
  area: 'Area',
  volume: 'Volume',
  speed: 'Speed',
  time: 'Time',
  data: 'Data',
  energy: 'Energy',
  power: 'Power',
  pressure: 'Pressure',
  angle: 'Angle',
  'fuel-economy': 'Fuel economy',
};
