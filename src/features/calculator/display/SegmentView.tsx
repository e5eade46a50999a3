import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { ExpressionSegment } from './expressionSegments';
import { Numeral } from '../../../components/numbers/Numeral';
import { VariableToken } from '../../../components/numbers/VariableToken';
import { getSegmentPadding, isTokenSegment, TOKEN_FONT_SCALE } from './expressionLayout';

interface SegmentViewProps extends ExpressionSegment {
  index: number;
  fontSize: number;
  /** True for a closing parenthesis that Equals will add. */
  isPending: boolean;
  onMeasure: (index: number, width: number) => void;
}

export const SegmentView = memo(function SegmentView({
  index,
  fontSize,
  isPending,
  onMeasure,
  ...segment
}: SegmentViewProps): ReactNode {
  const color = segment.role === 'operator' ? 'accent' : 'textPrimary';
  return (
    <View
      onLayout={(event) => onMeasure(index, event.nativeEvent.layout.width)}
      style={{ paddingHorizontal: getSegmentPadding(segment) * fontSize }}
    >
      {isTokenSegment(segment) ? (
        <VariableToken
          text={segment.text}
          fontSize={TOKEN_FONT_SCALE * fontSize}
          isValue={segment.role === 'value'}
        />
      ) : (
        <Numeral variant="expression" size={fontSize} color={isPending ? 'textDisabled' : color}>
          {segment.text}
        </Numeral>
      )}
    </View>
  );
});
