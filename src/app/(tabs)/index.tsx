import type { ReactNode } from 'react';

import { CalculatorModes } from '../../features/ask/CalculatorModes';
import { CalculatorScreen } from '../../features/calculator/CalculatorScreen';

export default function CalculatorRoute(): ReactNode {
  return (
    <CalculatorModes
      renderCalculator={(modeSwitch) => <CalculatorScreen modeSwitch={modeSwitch} />}
    />
  );
}
