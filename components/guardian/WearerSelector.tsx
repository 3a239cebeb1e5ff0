import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { GlucoseUnit, WearerStatus } from '../../lib/api/types';
import { toWearerSnapshot } from '../../lib/sharing/wearerSnapshot';
import { describeWearerState } from '../../lib/sharing/wearerState';
import { radius, spacing } from '../../lib/theme/metrics';
import { useNowMs } from '../hooks/useNowMs';
import { Avatar } from '../ui/Avatar';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useColors } from '../ui/useColors';
import { selectWearer, useSelectedWearer } from './useSelectedWearer';

interface WearerOptionProps {
  wearer: WearerStatus;
  unit: GlucoseUnit;
  isSelected: boolean;
  /** Reports the option's horizontal offset while it is selected. */
  onReveal: (offset: number) => void;
}

/** Each followed wearer with their state. It goes inside a screen's padding, and scrolls past it. */
export function WearerSelector() {
  const { wearers, wearer: selectedWearer, unit } = useSelectedWearer();
  const scrollView = useRef<ScrollView>(null);
  const [selectedOffset, setSelectedOffset] = useState(0);

  useEffect(() => {
    scrollView.current?.scrollTo({ x: Math.max(0, selectedOffset - 3 * spacing.xl) });
  }, [selectedOffset]);

  if (!wearers?.length) return null;
  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
    >
      <View role="radiogroup" aria-label="People you follow" style={styles.options}>
        {wearers.map((wearer) => (
          <WearerOption
            key={wearer.id}
            wearer={wearer}
            unit={unit}
            isSelected={wearer.id === selectedWearer?.id}
            onReveal={setSelectedOffset}
          />
        ))}
      </View>
    </ScrollView>
  );
}

function WearerOption({ wearer, unit, isSelected, onReveal }: WearerOptionProps) {
  const colors = useColors();
  const { label, tone } = describeWearerState(toWearerSnapshot(wearer), unit, useNowMs());
  const [offset, setOffset] = useState(0);

  useEffect(() => {
    if (isSelected) onReveal(offset);
  }, [isSelected, offset, onReveal]);

  return (
    <Touchable
      role="radio"
      aria-label={`${wearer.displayName}: ${label}`}
      aria-checked={isSelected}
      onPress={() => selectWearer(wearer.id)}
      onLayout={({ nativeEvent }) => setOffset(nativeEvent.layout.x)}
      style={[
        styles.option,
        { backgroundColor: colors.card, borderColor: isSelected ? colors.brand : colors.card },
      ]}
    >
      <Avatar name={wearer.displayName} tone={tone} />
      <View>
        <Text weight="bold" numberOfLines={1} maxScale={1.4} style={styles.name}>
          {wearer.displayName}
        </Text>
        <Text variant="caption" weight="semibold" color={tone} maxScale={1.4}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.md },
  scrollContent: { flexGrow: 1, paddingHorizontal: spacing.md },
  options: { flexGrow: 1, flexDirection: 'row', gap: 8 },
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: spacing.xs,
    paddingRight: spacing.sm,
    borderWidth: 2,
    borderRadius: radius.pill,
  },
  name: { maxWidth: 160 },
});
