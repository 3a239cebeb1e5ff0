import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName, Tone } from '../../lib/theme/colors';
import { radius } from '../../lib/theme/metrics';
import { useColors } from './useColors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/**
 * Decorative: the text beside it carries the meaning. Memoised, since the tab bar renders two icons
 * per tab several times in each navigation.
 */
export const Icon = memo(function Icon({ name, color = 'text', size = 22 }: IconProps) {
  return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />;
});

export function IconTile({ name, tone = 'brand', size = 44 }: IconTileProps) {
  const backgroundColor = useColors()[`${tone}Tint`];
  const borderRadius = (radius.tile * size) / 44;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}>
      <Icon name={name} color={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
