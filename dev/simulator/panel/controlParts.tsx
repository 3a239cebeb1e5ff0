import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { IconTile, type IconName } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useColors } from '../../../components/ui/useColors';
import type { Tone } from '../../../lib/theme/colors';
import { radius, spacing } from '../../../lib/theme/metrics';

interface ControlCardProps {
  title: string;
  detail?: string;
  icon: IconName;
  tone?: Tone;
  children: ReactNode;
}

export interface Action {
  label: string;
  tone?: Tone;
  onPress: () => void;
}

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function ControlCard({ title, detail, icon, tone, children }: ControlCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconTile name={icon} tone={tone} size={40} />
        <View style={styles.label}>
          <Text role="heading" weight="bold">
            {title}
          </Text>
          {detail ? (
            <Text variant="caption" color="secondary" selectable>
              {detail}
            </Text>
          ) : null}
        </View>
      </View>
      {children}
    </Card>
  );
}

export function ActionButtons({ actions }: { actions: Action[] }) {
  const colors = useColors();
  return (
    <View style={styles.actions}>
      {actions.map(({ label, tone = 'brand', onPress }) => (
        <Touchable
          key={label}
          onPress={onPress}
          style={[styles.action, { backgroundColor: colors[`${tone}Tint`] }]}
        >
          <Text variant="caption" weight="bold" color={tone}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

export function Toggle({ label, isOn, onChange }: ToggleProps) {
  const colors = useColors();
  return (
    <View style={[styles.row, styles.toggle]}>
      <Text variant="caption" weight="semibold" style={styles.label}>
        {label}
      </Text>
      <Switch
        aria-label={label}
        value={isOn}
        onValueChange={onChange}
        trackColor={{ false: colors.outline, true: colors.brand }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  toggle: { minHeight: 28 },
  label: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  action: {
    flexGrow: 1,
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.tile,
  },
});
