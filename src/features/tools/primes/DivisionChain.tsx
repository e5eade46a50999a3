import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '../../../components/controls';
import { ListGroup, SectionHeader } from '../../../components/structure';
import { formatInteger } from '../../../engine';
import { useFormatOptions } from '../../../state/settings/useSettings';
import { spacing } from '../../../theme';
import type { PrimesDetails } from './evaluatePrimes';

interface Division {
  prime: bigint;
  quotient: bigint;
}

function listDivisions({ integer, factors }: PrimesDetails): Division[] {
  const divisions: Division[] = [];
  let quotient = integer;
  for (const { prime, exponent } of factors) {
    for (let count = 0; count < exponent; count += 1) {
      quotient /= prime;
      divisions.push({ prime, quotient });
    }
  }
  return divisions;
}

/** The integer divided by one prime at a time, down to 1. */
export function DivisionChain({ details }: { details: PrimesDetails }): ReactNode {
  const options = useFormatOptions();
  const divisions = listDivisions(details);
  if (divisions.length < 2) return null;
  return (
    <View>
      <SectionHeader title="Divide by primes" />
      <ListGroup>
        <View style={styles.chain}>
          <Text variant="label" weight={600}>
            {formatInteger(details.integer, options)}
          </Text>
          {divisions.map(({ prime, quotient }) => (
            <View
              key={String(quotient)}
              accessible
              aria-label={`divided by ${prime} is ${quotient}`}
              style={styles.division}
            >
              <View style={styles.arrow}>
                <Text variant="captionSmall" weight={600} color="accent">
                  ÷{formatInteger(prime, options)}
                </Text>
                <Icon icon={ArrowRight} size={16} color="textSecondary" strokeWidth={1.5} />
              </View>
              <Text variant="label" weight={600} style={styles.quotient}>
                {formatInteger(quotient, options)}
              </Text>
            </View>
          ))}
        </View>
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  chain: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    rowGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
  },
  division: { maxWidth: '100%', flexDirection: 'row', alignItems: 'flex-end' },
  arrow: { alignItems: 'center', paddingHorizontal: 6, paddingBottom: 1.5 },
  quotient: { flexShrink: 1 },
});
