import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { playHaptic } from './haptics';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, a pressed state and a haptic. */
export function Touchable({ onPress, style, role = 'button', ...props }: TouchableProps) {
  return (
    <Pressable
      role={role}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
});
