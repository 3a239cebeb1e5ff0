import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../lib/theme/colors';
import { radius } from '../../lib/theme/metrics';
import { Text } from './Text';
import { useColors } from './useColors';

interface AvatarProps {
  name: string;
  tone?: Tone;
  size?: number;
}

export function Avatar({ name, tone = 'brand', size = 44 }: AvatarProps) {
  const backgroundColor = useColors()[`${tone}Tint`];
  const [initial = ''] = name.trim();
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Text variant={size >= 64 ? 'heading' : 'body'} weight="bold" color={tone} maxScale={1.2}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
