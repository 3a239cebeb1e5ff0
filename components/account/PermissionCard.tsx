import { StyleSheet, View } from 'react-native';

import type { PermissionStatus } from '../../lib/platform/types';
import type { Tone } from '../../lib/theme/colors';
import { spacing } from '../../lib/theme/metrics';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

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

export function PermissionCard({ text, status, onRequest }: PermissionCardProps) {
  const { icon, tone, title, purpose, deniedWarning } = text;
  const buttonLabel = status === 'denied' ? 'Open settings' : 'Allow';

  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <View style={styles.header}>
        <IconTile name={icon} tone={tone} />
        <Text role="heading" weight="bold" style={styles.title}>
          {title}
        </Text>
        {status === 'granted' ? (
          <Badge label="Allowed" tone="inRange" icon="checkmark-circle" />
        ) : (
          <Button
            label={status === 'denied' ? 'Settings' : buttonLabel}
            accessibilityLabel={`${buttonLabel}: ${title}`}
            variant="accent"
            isCompact
            onPress={onRequest}
          />
        )}
      </View>
      <Text variant="caption" color="secondary">
        {purpose}
      </Text>
      {status === 'denied' && deniedWarning ? (
        <Text role="alert" variant="caption" weight="semibold" color="warning">
          {deniedWarning}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  title: { flexGrow: 1, flexBasis: 110 },
});
