import { useEffect, useReducer, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { TextField } from '../../../components/ui/TextField';
import { spacing } from '../../../lib/theme/metrics';
import { formatRate, formatReservoir } from '../../../lib/units/insulin';
import { HOUR_MS } from '../../../lib/units/time';
import { ActionButtons, ControlCard, Toggle } from './controlParts';
import type { TabProps } from './types';

const READINGS = [
  { label: 'Low 65', valueMgdl: 65, tone: 'danger' },
  { label: 'In range 118', valueMgdl: 118, tone: 'inRange' },
  { label: 'High 280', valueMgdl: 280, tone: 'warning' },
] as const;
const FAST_DELIVERY_FACTOR = 10;
const LOW_RESERVOIR_U = 8;

export function DevicesTab(props: TabProps) {
  const [, renderAgain] = useReducer((renderCount: number) => renderCount + 1, 0);
  const { bluetooth } = props.simulator.phone.adapters;
  useEffect(() => bluetooth.changes.subscribe(renderAgain), [bluetooth]);

  return (
    <>
      <MeterCard {...props} />
      <PatchCard {...props} />
      <ShortcutsCard {...props} />
    </>
  );
}

function MeterCard({ simulator: { controls, phone }, runAction }: TabProps) {
  const { name, settings } = phone.devices.meter;
  const [text, setText] = useState('');

  function sendText() {
    if (/^\s*\d{1,3}\s*$/.test(text)) controls.takeReading(Number(text));
    else controls.sendMeterPacket(text);
  }

  return (
    <ControlCard title="Meter" detail={`${name} · takes a reading`} icon="water" tone="inRange">
      <ActionButtons
        actions={READINGS.map(({ label, tone, valueMgdl }) => ({
          label,
          tone,
          onPress: () => controls.takeReading(valueMgdl),
        }))}
      />
      <View style={styles.fieldRow}>
        <TextField
          label="mg/dL, or a packet in hex"
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => runAction(sendText)}
          style={styles.field}
        />
        <Button label="Send" variant="accent" onPress={() => runAction(sendText)} />
      </View>
      <Toggle
        label="Meter in range"
        isOn={settings.isInRange}
        onChange={(isInRange) => controls.configureMeter({ isInRange })}
      />
      <Toggle
        label="Meter’s clock is 3 hours slow"
        isOn={settings.clockSkewMs !== 0}
        onChange={(isOn) => controls.configureMeter({ clockSkewMs: isOn ? -3 * HOUR_MS : 0 })}
      />
    </ControlCard>
  );
}

function PatchCard({ simulator: { controls, phone } }: TabProps) {
  const patch = controls.inspectPatch();
  const status = patch.isPaired ? `${patch.mode} · ${formatRate(patch.rateUh)}` : 'not paired';

  return (
    <ControlCard
      title="Patch"
      detail={`${patch.name} · ${formatReservoir(patch.reservoirU)} · ${status}`}
      icon="bandage"
      tone="insulin"
    >
      <View style={styles.codeRow}>
        <Text variant="caption" weight="semibold">
          Pairing code
        </Text>
        <Text variant="title" selectable>
          {patch.pairingCode}
        </Text>
      </View>
      <Toggle
        label="Patch in range"
        isOn={phone.adapters.bluetooth.isInRange(patch.hwAddress)}
        onChange={controls.setPatchInRange}
      />
      <Toggle
        label="Deliver ten times as fast"
        isOn={patch.pulsesPerInterval > 1}
        onChange={(isOn) => controls.setDeliverySpeed(isOn ? FAST_DELIVERY_FACTOR : 1)}
      />
      <Text variant="caption" color="secondary">
        On the next command
      </Text>
      <ActionButtons
        actions={[
          { label: 'Drop ack', tone: 'warning', onPress: controls.dropNextAck },
          { label: 'Delay ack', tone: 'warning', onPress: controls.delayNextAck },
          { label: 'Lose it', tone: 'warning', onPress: controls.dropNextCommand },
          { label: 'Reject', tone: 'warning', onPress: controls.rejectNextCommand },
        ]}
      />
      <Text variant="caption" color="secondary">
        Now
      </Text>
      <ActionButtons
        actions={[
          { label: 'Occlude', tone: 'danger', onPress: controls.occludePatch },
          { label: 'Expire', tone: 'danger', onPress: controls.expirePatch },
          {
            label: `${LOW_RESERVOIR_U} U left`,
            tone: 'danger',
            onPress: () => controls.setReservoir(LOW_RESERVOIR_U),
          },
          { label: 'Empty', tone: 'danger', onPress: () => controls.setReservoir(0) },
        ]}
      />
    </ControlCard>
  );
}

function ShortcutsCard({ simulator: { controls }, runAction }: TabProps) {
  return (
    <ControlCard title="Pairing" detail="Prepare a device, or skip the screens" icon="bluetooth">
      <ActionButtons
        actions={[
          { label: 'Unpack a new patch', onPress: controls.replacePatch },
          { label: 'Meter pairing mode', onPress: controls.wakeMeter },
          { label: 'Pair a new patch now', onPress: () => runAction(controls.pairPatch) },
          { label: 'Pair the meter now', onPress: () => runAction(controls.pairMeter) },
        ]}
      />
    </ControlCard>
  );
}

const styles = StyleSheet.create({
  fieldRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: { flex: 1 },
  codeRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
