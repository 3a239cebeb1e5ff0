import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName, Tone } from '../../lib/theme/colors';
import { spacing } from '../../lib/theme/metrics';
import { formatNumber } from '../../lib/units/numbers';
import { Card } from '../ui/Card';
import { IconTile, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

interface DoseCardProps {
  units: number;
  /** Under the number. */
  caption: string;
  spokenLabel: string;
  color?: ColorName;
  icon?: IconName;
  tone?: Tone;
  children?: ReactNode;
}

/** The one large number of a confirmation, a running bolus or its result. */
export function DoseCard({
  units,
  caption,
  spokenLabel,
  color,
  icon = 'eyedrop',
  tone = 'insulin',
  children,
}: DoseCardProps) {
  return (
    <Card style={styles.card}>
      <IconTile name={icon} tone={tone} size={48} />
      <View accessible role="group" aria-label={spokenLabel} style={styles.dose}>
        <Text variant="giant" color={color}>
          {formatNumber(units)}
        </Text>
        <Text variant="subtitle" weight="regular" align="center">
          {caption}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: spacing.lg },
  dose: { alignItems: 'center', marginBottom: spacing.xs },
});
