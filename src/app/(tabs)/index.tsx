import type { ReactNode } from 'react';

import { CalculatorScreen } from '../../features/calculator/CalculatorScreen';

export default function CalculatorRoute(): ReactNode {
  return <CalculatorScreen modeSwitch={null} />;
}
