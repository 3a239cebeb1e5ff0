import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { PermissionStatus } from '../../lib/platform/types';
import type { Tone } from '../../lib/theme/colors';
import { spacing } from '../../lib/theme/metrics';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useIsLargeText } from '../ui/useTextScale';

export interface PermissionText {
  icon: IconName;
  tone: Tone;
  title: string;
  purpose: string;
  /** What a refusal costs. Without it the permission is optional. */
  deniedWarning?: string;
}

interface PermissionCardProps {
  text: PermissionText;
  status: PermissionStatus;
  onRequest: () => void;
}

const MIN_INLINE_WIDTH = 375;

export function PermissionCard({ text, status, onRequest }: PermissionCardProps) {
  const { icon, tone, title, purpose, deniedWarning } = text;
  const buttonLabel = status === 'denied' ? 'Open settings' : 'Allow';
  const { width } = useWindowDimensions();
  const isStacked = useIsLargeText() || width < MIN_INLINE_WIDTH;
  const control =
    status === 'granted' ? (
      <Badge label="Allowed" tone="inRange" icon="checkmark-circle" />
    ) : (
      <Button
        label={status === 'denied' ? 'Settings' : buttonLabel}
        accessibilityLabel={`${buttonLabel}: ${title}`}
        variant="accent"
        isCompact
        onPress={onRequest}
      />
    );

  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <View style={styles.header}>
        <IconTile name={icon} tone={tone} />
        <Text role="heading" weight="bold" style={styles.title}>
          {title}
        </Text>
        {!isStacked && control}
      </View>
      <Text variant="caption" color="secondary">
        {purpose}
      </Text>
      {status === 'denied' && deniedWarning ? (
        <Text role="alert" variant="caption" weight="semibold" color="warning">
          {deniedWarning}
        </Text>
      ) : null}
      {isStacked && <View style={styles.stackedControl}>{control}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  stackedControl: { alignItems: 'flex-start', marginTop: spacing.xs },
});
