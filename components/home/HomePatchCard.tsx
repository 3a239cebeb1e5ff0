import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import type { Device } from '../../lib/api/types';
import { radius, spacing } from '../../lib/theme/metrics';
import { formatAge } from '../../lib/units/time';
import { useNowMs } from '../hooks/useNowMs';
import { PatchGauges } from '../patch/PatchGauges';
import { describePatchStatus, getLastStatusAt } from '../patch/patchText';
import { usePatchState } from '../patch/usePatchState';
import { Badge } from '../ui/Badge';
import { CardHeader, useCardSurface } from '../ui/Card';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function HomePatchCard({ patch }: { patch: Device }) {
  const nowMs = useNowMs();
  const status = describePatchStatus(patch, usePatchState(), nowMs);
  return (
    <Touchable
      accessibilityHint="Opens the patch’s details"
      onPress={() => router.navigate('/patch')}
      style={[styles.card, useCardSurface()]}
    >
      <CardHeader>
        <Text weight="bold">
          Patch{' '}
          <Text variant="caption" color="secondary">
            {formatAge(getLastStatusAt(patch), nowMs)}
          </Text>
        </Text>
        <Badge {...status} />
      </CardHeader>
      <PatchGauges patch={patch} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    borderRadius: radius.card,
  },
});
