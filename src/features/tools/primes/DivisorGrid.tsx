import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../../components/controls';
import { measureText } from '../../../components/numbers/textMetrics';
import { useContainerWidth } from '../../../components/numbers/useContainerWidth';
import { useFontScale } from '../../../components/numbers/useFontScale';
import { ListGroup, SectionHeader } from '../../../components/structure';
import { useFormatOptions } from '../../../state/settings/useSettings';
import { createThemedStyles, radius, spacing } from '../../../theme';
import { formatCount } from '../form/wording';
import type { PrimesDetails } from './evaluatePrimes';

const MAX_COLUMN_COUNT = 6;
const FONT_SIZE = 16;
const CELL_PADDING = 2 * spacing.md;

export function DivisorGrid({ details }: { details: PrimesDetails }): ReactNode {
  const styles = useStyles();
  const options = useFormatOptions();
  const [width, handleLayout] = useContainerWidth();
  const fontSize = FONT_SIZE * useFontScale('body');
  const { divisors, divisorCount } = details;
  const widestText = divisors[divisors.length - 1].text;
  const cellWidth = measureText(widestText, 'body') * fontSize + CELL_PADDING;
  const columnCount = Math.max(1, Math.min(MAX_COLUMN_COUNT, Math.floor(width / cellWidth)));
  const cellStyle = { width: `${Math.floor(10000 / columnCount) / 100}%` } as const;
  const isTruncated = divisors.length < divisorCount;

  return (
    <View>
      <SectionHeader
        title={formatCount(divisorCount, 'divisor', options)}
        detail={isTruncated ? `The smallest ${divisors.length}` : 'Primes are highlighted'}
      />
      <ListGroup style={styles.group}>
        <View onLayout={handleLayout} style={styles.grid}>
          {divisors.map(({ text, isPrime }) => (
            <View key={text} style={[styles.cell, cellStyle]}>
              <View style={[styles.pill, isPrime && styles.primePill]}>
                <Text
                  aria-label={isPrime ? `${text}, prime` : undefined}
                  color={isPrime ? 'accent' : 'textPrimary'}
                  weight={isPrime ? 600 : 400}
                  align="center"
                >
                  {text}
                </Text>
              </View>
            </View>
          ))}
        </View>
      </ListGroup>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { padding: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { padding: 5 },
  pill: { minHeight: 36, justifyContent: 'center', borderRadius: radius.sm },
  primePill: { backgroundColor: colors.accentSubtle },
}));
