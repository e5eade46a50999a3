import { type ReactNode, useState } from 'react';

import { SwitchRow } from '../../../components/controls';
import { ListGroup } from '../../../components/structure';
import { ChoiceRow } from '../fields/ChoiceRow';
import { NumberField } from '../fields/NumberField';
import { useTool } from '../form/useTool';
import { DetailList } from '../layout/DetailList';
import { ToolLayout } from '../layout/ToolLayout';
import { evaluateTipSplit, readPeopleCount } from './evaluateTipSplit';
import { PeopleField } from './PeopleField';

const TIP_PRESETS = ['10', '15', '18', '20'];
const OTHER_TIP = '';
const TIP_OPTIONS = [
  ...TIP_PRESETS.map((percent) => ({ value: percent, label: `${percent}%` })),
  { value: OTHER_TIP, label: 'Other' },
];

export function TipSplitScreen(): ReactNode {
  const { inputs, updateInputs, context, evaluation, bindField } = useTool(
    'tip-split',
    evaluateTipSplit,
  );
  // Keeps the field open while its text passes through a preset, as "10" does on the way to "100".
  const [typedTip, setTypedTip] = useState<string | null>(null);
  const isCustomTip = typedTip === inputs.tipPercent || !TIP_PRESETS.includes(inputs.tipPercent);

  function updateTip(tipPercent: string, isTyped: boolean): void {
    setTypedTip(isTyped ? tipPercent : null);
    updateInputs({ tipPercent });
  }

  return (
    <ToolLayout toolId="tip-split" evaluation={evaluation}>
      <ListGroup>
        <NumberField label="Bill" autoFocus={inputs.bill === ''} {...bindField('bill')} />
        <ChoiceRow
          label="Tip"
          options={TIP_OPTIONS}
          value={isCustomTip ? OTHER_TIP : inputs.tipPercent}
          onChange={(tipPercent) => updateTip(tipPercent, tipPercent === OTHER_TIP)}
        />
        {isCustomTip && (
          <NumberField
            label="Custom tip"
            suffix="%"
            autoFocus={typedTip !== null}
            {...bindField('tipPercent')}
            onChangeText={(text) => updateTip(text, true)}
          />
        )}
        <PeopleField
          peopleCount={readPeopleCount(inputs.people, context)}
          {...bindField('people')}
        />
        <SwitchRow
          title="Round each share up"
          isOn={inputs.roundsUp}
          onChange={(roundsUp) => updateInputs({ roundsUp })}
        />
      </ListGroup>
      <DetailList title="The split" rows={evaluation.result?.breakdown} />
    </ToolLayout>
  );
}
