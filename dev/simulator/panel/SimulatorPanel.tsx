import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useNowMs } from '../../../components/hooks/useNowMs';
import { useAppState } from '../../../components/hooks/useServices';
import { Chips } from '../../../components/ui/Chips';
import { FieldMessage } from '../../../components/ui/FieldMessage';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { useColors } from '../../../components/ui/useColors';
import { spacing } from '../../../lib/theme/metrics';
import { formatDate, formatTime } from '../../../lib/units/dateFormat';
import type { Simulator } from '../startSimulator';
import { DevicesTab } from './DevicesTab';
import { InboxTab } from './InboxTab';
import { PhoneTab } from './PhoneTab';

interface SimulatorPanelProps {
  simulator: Simulator;
  onClose?: () => void;
}

const TABS = [
  { value: 'devices', label: 'Devices' },
  { value: 'phone', label: 'Phone' },
  { value: 'inbox', label: 'Inbox' },
] as const;
const TAB_COMPONENTS = { devices: DevicesTab, phone: PhoneTab, inbox: InboxTab };

export function SimulatorPanel({ simulator, onClose }: SimulatorPanelProps) {
  const colors = useColors();
  const nowMs = useNowMs();
  const account = useAppState((state) => state.account);
  const [chosenTab, setChosenTab] = useState<keyof typeof TAB_COMPONENTS | null>(null);
  const [error, setError] = useState<string | null>(null);

  useEffect(() => {
    simulator.demoSignIn?.catch((cause: unknown) => setError(`Demo sign-in: ${String(cause)}`));
  }, [simulator]);

  function runAction(action: () => unknown) {
    setError(null);
    Promise.resolve()
      .then(action)
      .catch((cause: unknown) => setError(String(cause)));
  }

  const signedInTab = account?.role === 'wearer' ? 'devices' : 'inbox';
  const tab = chosenTab ?? (account ? signedInTab : 'phone');
  const Tab = TAB_COMPONENTS[tab];

  return (
    <SafeAreaView
      role="complementary"
      aria-label="Simulator"
      style={[styles.panel, { backgroundColor: colors.page }]}
    >
      <View style={styles.header}>
        <View style={styles.titleRow}>
          <View style={styles.title}>
            <Text role="heading" variant="subtitle">
              Simulator
            </Text>
            <Text variant="caption" color="secondary">
              {account?.email ?? 'Signed out'} · {formatDate(nowMs, 'weekdayDate')},{' '}
              {formatTime(nowMs)}
            </Text>
          </View>
          {onClose && <IconButton icon="close" label="Close the simulator" onPress={onClose} />}
        </View>
        <Chips label="Simulator section" options={TABS} value={tab} onChange={setChosenTab} />
        {error && <FieldMessage error={error} />}
      </View>
      <ScrollView key={tab} contentContainerStyle={styles.content}>
        <Tab simulator={simulator} runAction={runAction} />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  header: { gap: spacing.sm, padding: spacing.md, paddingBottom: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  content: { gap: spacing.sm, padding: spacing.md, paddingTop: 0 },
});
