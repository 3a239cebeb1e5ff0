import { useEffect, useEffectEvent, useState } from 'react';
import { Animated, Easing, Pressable, StyleSheet } from 'react-native';

import { controlHeight, radius, spacing } from '../../lib/theme/metrics';
import { ConfirmDialog } from './Dialog';
import { FieldMessage } from './FieldMessage';
import { playHaptic } from './haptics';
import { Text } from './Text';
import { useColors } from './useColors';

interface HoldButtonProps {
  /** "Hold to deliver 2 U" */
  label: string;
  /** The plain action that a screen reader gets, and then confirms: "Deliver 2 units". */
  spokenLabel: string;
  onComplete: () => void;
  isDisabled?: boolean;
}

export const HOLD_DURATION_MS = 1000;

/** Acts after a one-second hold, so that a double tap or a pocket cannot trigger it. */
export function HoldButton({
  label,
  spokenLabel,
  onComplete,
  isDisabled = false,
}: HoldButtonProps) {
  const colors = useColors();
  const [fill] = useState(() => new Animated.Value(0));
  const [phase, setPhase] = useState<'idle' | 'holding' | 'releasedEarly' | 'confirming'>('idle');
  // Pressable reports no release between taps under 130 ms apart, so each press restarts the hold.
  const [pressCount, setPressCount] = useState(0);
  const isHolding = phase === 'holding' && !isDisabled;

  function complete() {
    setPhase('idle');
    playHaptic('success');
    onComplete();
  }
  const completeHold = useEffectEvent(complete);
  const openConfirmation = () => setPhase(isDisabled ? 'idle' : 'confirming');

  useEffect(() => {
    if (!isHolding) return;
    playHaptic('selection');
    const timer = setTimeout(() => completeHold(), HOLD_DURATION_MS);
    Animated.timing(fill, {
      toValue: 1,
      duration: HOLD_DURATION_MS,
      easing: Easing.linear,
      useNativeDriver: false,
    }).start();
    return () => {
      clearTimeout(timer);
      fill.setValue(0);
    };
  }, [isHolding, pressCount, fill]);

  const width = fill.interpolate({ inputRange: [0, 1], outputRange: ['0%', '100%'] });
  return (
    <>
      {phase === 'releasedEarly' && (
        <FieldMessage hint="Keep holding until the bar fills." isCentered />
      )}
      <Pressable
        role="button"
        aria-label={spokenLabel}
        disabled={isDisabled}
        accessibilityActions={[{ name: 'activate', label: spokenLabel }]}
        onAccessibilityAction={openConfirmation}
        onAccessibilityTap={openConfirmation}
        onPressIn={() => {
          setPhase('holding');
          setPressCount((count) => count + 1);
        }}
        onPressOut={() =>
          setPhase((current) => (current === 'holding' ? 'releasedEarly' : current))
        }
        style={[styles.button, { backgroundColor: isDisabled ? colors.divider : colors.brand }]}
      >
        <Animated.View style={[styles.fill, { width, backgroundColor: colors.brandPressed }]} />
        <Text
          variant="subtitle"
          color={isDisabled ? 'secondary' : 'onBrand'}
          align="center"
          maxScale={1.4}
          selectable={false}
          style={styles.label}
        >
          {label}
        </Text>
      </Pressable>
      {phase === 'confirming' && (
        <ConfirmDialog
          title={`${spokenLabel}?`}
          confirmLabel={`Yes, ${spokenLabel.charAt(0).toLowerCase()}${spokenLabel.slice(1)}`}
          isConfirmDisabled={isDisabled}
          onConfirm={complete}
          onDismiss={() => setPhase('idle')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: controlHeight.main,
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  fill: { position: 'absolute', top: 0, bottom: 0, left: 0 },
  label: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
