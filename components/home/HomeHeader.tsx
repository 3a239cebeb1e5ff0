import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { groupShares } from '../../lib/sharing/shares';
import { controlHeight, spacing } from '../../lib/theme/metrics';
import { formatCount } from '../../lib/units/numbers';
import { useAppState } from '../hooks/useServices';
import { useShares } from '../sharing/useShares';
import { Badge } from '../ui/Badge';
import { BrandMark } from '../ui/BrandMark';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function HomeHeader() {
  return (
    <View style={styles.header}>
      <View style={styles.brand}>
        <BrandMark />
        <Text role="heading" variant="subtitle" maxScale={1.15}>
          Kindose
        </Text>
      </View>
      <Touchable onPress={() => router.navigate('/sharing')} style={styles.pill}>
        <GuardiansBadge />
      </Touchable>
    </View>
  );
}

function GuardiansBadge() {
  const isOnline = useAppState((state) => state.isOnline);
  const isSignInRequired = useAppState((state) => state.isSignInRequired);
  const shares = useShares().data;
  const activeShares = shares && groupShares(shares).active;

  if (isSignInRequired) return <Badge label="Not sharing" tone="warning" icon="pause" />;
  if (!isOnline) return <Badge label="Offline" tone="exercise" icon="cloud-offline" />;
  if (!activeShares) return <Badge label="Sharing" tone="exercise" icon="people" />;
  if (activeShares.length === 0)
    return <Badge label="Add guardian" tone="brand" icon="person-add" />;
  return <Badge label={formatCount(activeShares.length, 'guardian')} tone="brand" icon="people" />;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingTop: 2,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  pill: { minHeight: controlHeight.compact, justifyContent: 'center' },
});
