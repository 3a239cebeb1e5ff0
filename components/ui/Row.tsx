import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName, Tone } from '../../lib/theme/colors';
import { spacing } from '../../lib/theme/metrics';
import { Icon, IconTile, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useTextScale';

interface RowProps {
  title: string;
  detail?: string;
  /** A colour other than `secondary` also makes the detail semibold. */
  detailColor?: ColorName;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** A time, badge or button. Without it a pressable row shows a chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** One item of a `RowGroup`. With large text, `trailing` moves under the title. */
export function Row({
  title,
  detail,
  detailColor = 'secondary',
  icon,
  tone,
  leading = icon && <IconTile name={icon} tone={tone} />,
  trailing,
  onPress,
}: RowProps) {
  const isLargeText = useIsLargeText();
  const trailingContent =
    typeof trailing === 'string' ? (
      <Text variant="caption" color="secondary">
        {trailing}
      </Text>
    ) : (
      trailing
    );
  const content = (
    <>
      {leading ? <View style={isLargeText && styles.topAligned}>{leading}</View> : null}
      <View style={styles.texts}>
        <Text weight="bold">{title}</Text>
        {detail ? (
          <Text
            variant="caption"
            color={detailColor}
            weight={detailColor === 'secondary' ? 'regular' : 'semibold'}
          >
            {detail}
          </Text>
        ) : null}
        {isLargeText && trailing ? <View style={styles.stacked}>{trailingContent}</View> : null}
      </View>
      {!isLargeText && trailingContent}
      {onPress && !trailing && <Icon name="chevron-forward" color="secondary" size={20} />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 64,
    paddingVertical: 10,
  },
  topAligned: { alignSelf: 'flex-start' },
  texts: { flex: 1 },
  stacked: { alignItems: 'flex-start', marginTop: spacing.xs },
});
