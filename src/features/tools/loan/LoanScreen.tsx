import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { View } from 'react-native';

import { ListGroup, ListRow, SectionHeader } from '../../../components/structure';
import { formatMoney } from '../../../engine';
import { useLayout } from '../../../theme';
import { NumberField } from '../fields/NumberField';
import { useTool } from '../form/useTool';
import { formatCount } from '../form/wording';
import { DetailList } from '../layout/DetailList';
import { Footnote } from '../layout/Footnote';
import { SPLIT_DETAIL_HEIGHT, SplitBar } from '../layout/SplitBar';
import { ToolLayout } from '../layout/ToolLayout';
import { evaluateLoan, formatMonths } from './evaluateLoan';
import { LoanChart } from './LoanChart';
import { ScheduleTable } from './ScheduleTable';

export function LoanScreen(): ReactNode {
  const { inputs, context, evaluation, bindField } = useTool('loan', evaluateLoan);
  const { isLandscape } = useLayout();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const [areOptionsShown, setAreOptionsShown] = useState(false);
  if (!areOptionsShown && (inputs.downPayment !== '' || inputs.extraPayment !== ''))
    setAreOptionsShown(true);

  const { result } = evaluation;
  const options = context.formatOptions;
  // Up to 50 rows render after the keystroke has updated the field and the result.
  const schedule = useDeferredValue(result?.schedule);
  const selection = schedule && {
    years: schedule.years,
    selectedIndex,
    onSelect: setSelectedIndex,
  };

  return (
    <ToolLayout
      toolId="loan"
      evaluation={evaluation}
      chart={result && <SplitBar result={result} />}
      detailHeight={SPLIT_DETAIL_HEIGHT}
      landscapeChart={selection && <LoanChart {...selection} isCard={false} />}
    >
      <ListGroup>
        <NumberField label="Loan amount" {...bindField('principal')} />
        <NumberField label="Annual rate" suffix="%" {...bindField('annualRatePercent')} />
        <NumberField label="Term" suffix="years" {...bindField('years')} />
        {areOptionsShown && <NumberField label="Down payment" {...bindField('downPayment')} />}
        {areOptionsShown && <NumberField label="Extra each month" {...bindField('extraPayment')} />}
        {!areOptionsShown && (
          <ListRow
            icon={Plus}
            title="Down or extra payment"
            titleColor="accent"
            onPress={() => setAreOptionsShown(true)}
          />
        )}
      </ListGroup>
      <DetailList title="With the extra payment" rows={result?.savingsRows} />
      {selection && (
        <>
          {!isLandscape && <LoanChart {...selection} isCard />}
          <View>
            <SectionHeader
              title="Yearly schedule"
              detail={formatMonths(schedule.paymentCount, options)}
            />
            <ScheduleTable {...selection} />
          </View>
          <Footnote
            text={`${formatCount(schedule.paymentCount, 'payment', options)}. Interest rounds to the cent each month. The last payment is ${formatMoney(schedule.lastPayment, options)}.`}
          />
        </>
      )}
    </ToolLayout>
  );
}
