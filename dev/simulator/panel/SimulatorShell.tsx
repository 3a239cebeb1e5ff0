import { useState, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Icon } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';
import { useColors } from '../../../components/ui/useColors';
import { TextScaleContext } from '../../../components/ui/useTextScale';
import { radius, spacing } from '../../../lib/theme/metrics';
import { IS_BROWSER } from '../simulatedPhone';
import { simulatorSettings } from '../simulatorSettings';
import type { Simulator } from '../startSimulator';
import { NotificationBanner } from './NotificationBanner';
import { SimulatorPanel } from './SimulatorPanel';
import { SystemBars } from './SystemBars';

interface SimulatorShellProps {
  simulator: Simulator;
  children: ReactNode;
}

/** From this width, public/index.html shrinks the page's body to the size of a phone. */
const WIDE_WINDOW_MIN_WIDTH = 900;

/** Shows the panel beside the app in a wide window, and otherwise behind a handle. */
export function SimulatorShell({ simulator, children }: SimulatorShellProps) {
  const colors = useColors();
  const colorScheme = useColorScheme();
  const isWide = useWindowDimensions().width >= WIDE_WINDOW_MIN_WIDTH && IS_BROWSER;
  const textScale = useStore(simulatorSettings, (settings) => settings.textScale);
  const isHidden = useStore(simulatorSettings, (settings) => settings.isSimulatorHidden);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <SafeAreaProvider>
      <View testID={`phone-${colorScheme}`} style={[styles.phone, isWide && styles.bezel]}>
        <TextScaleContext value={textScale}>{children}</TextScaleContext>
        {IS_BROWSER && <SystemBars />}
        {!isHidden && <NotificationBanner simulator={simulator} />}
      </View>
      {!isHidden && !isWide && (
        <Touchable
          aria-label="Open the simulator"
          hitSlop={spacing.sm}
          onPress={() => setIsOpen(true)}
          style={[styles.handle, { backgroundColor: colors.secondary }]}
        >
          <Icon name="flask" color="page" size={14} />
        </Touchable>
      )}
      {!isHidden && (isWide || isOpen) && (
        <View style={isWide ? styles.sidePanel : StyleSheet.absoluteFill}>
          <SimulatorPanel
            simulator={simulator}
            onClose={isWide ? undefined : () => setIsOpen(false)}
          />
        </View>
      )}
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  phone: { flex: 1, overflow: 'hidden' },
  bezel: {
    borderRadius: radius.card,
    boxShadow: '0 0 0 7px #22302F, 0 18px 48px rgba(0, 0, 0, 0.3)',
  },
  sidePanel: {
    position: 'absolute',
    top: -7,
    bottom: -7,
    left: '100%',
    width: 428,
    marginLeft: spacing.xl,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  handle: {
    position: 'absolute',
    top: '42%',
    right: 0,
    width: 20,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radius.tile,
    borderBottomLeftRadius: radius.tile,
  },
});
