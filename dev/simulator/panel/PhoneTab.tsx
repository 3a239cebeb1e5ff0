import { useStore } from 'zustand';

import { Chips } from '../../../components/ui/Chips';
import type { PermissionName } from '../../../lib/platform/types';
import { DAY_MS, formatDuration, HOUR_MS, MINUTE_MS } from '../../../lib/units/time';
import { DEMO_ACCOUNTS, DEMO_PASSWORD, type DemoAccountName } from '../../demo/demoAccounts';
import { IS_BROWSER } from '../simulatedPhone';
import { simulatorSettings } from '../simulatorSettings';
import { ActionButtons, ControlCard, Toggle } from './controlParts';
import type { TabProps } from './types';

const CONDITIONS = [
  ['isOnline', 'Internet'],
  ['isServerReachable', 'Server reachable'],
  ['isBluetoothOn', 'Bluetooth'],
  ['isStorageFailing', 'Database fails'],
] as const;
const PERMISSIONS: [PermissionName, string][] = [
  ['notifications', 'Allow notifications'],
  ['bluetooth', 'Allow Bluetooth'],
  ['location', 'Allow location'],
  ['contacts', 'Allow contacts'],
];
const ADVANCE_DURATIONS_MS = [MINUTE_MS, 16 * MINUTE_MS, HOUR_MS, 8 * HOUR_MS, DAY_MS];
const TRAVEL_TIME_ZONE = 'Asia/Tokyo';
const TEXT_SCALES = [1, 1.35, 2].map((value) => ({ value, label: `${value * 100}%` }));

export function PhoneTab({ simulator: { controls }, runAction }: TabProps) {
  const settings = useStore(simulatorSettings);
  const demoNames = Object.keys(DEMO_ACCOUNTS) as DemoAccountName[];

  return (
    <>
      <ControlCard title="Demo accounts" detail={`Password: ${DEMO_PASSWORD}`} icon="person">
        <ActionButtons
          actions={demoNames.map((name) => ({
            label: DEMO_ACCOUNTS[name].label,
            onPress: () => runAction(() => controls.signInAsDemo(name)),
          }))}
        />
      </ControlCard>

      <ControlCard title="Conditions" icon="wifi" tone="insulin">
        {CONDITIONS.map(([key, label]) => (
          <Toggle
            key={key}
            label={label}
            isOn={settings[key]}
            onChange={(isOn) => controls.configurePhone({ [key]: isOn })}
          />
        ))}
      </ControlCard>

      <ControlCard
        title="Clock"
        detail={`${formatDuration(settings.advancedMs)} ahead of the server`}
        icon="time"
        tone="carbs"
      >
        <ActionButtons
          actions={ADVANCE_DURATIONS_MS.map((durationMs) => ({
            label: `+${formatDuration(durationMs)}`,
            tone: 'carbs',
            onPress: () => runAction(() => controls.advanceClock(durationMs)),
          }))}
        />
        <Toggle
          label="Phone’s clock is an hour fast"
          isOn={settings.phoneClockShiftMs > 0}
          onChange={(isOn) =>
            controls.shiftPhoneClock(isOn ? HOUR_MS : -settings.phoneClockShiftMs)
          }
        />
        {IS_BROWSER && (
          <Toggle
            label="Travel to Tokyo"
            isOn={settings.timeZone !== null}
            onChange={(isOn) =>
              controls.configurePhone({ timeZone: isOn ? TRAVEL_TIME_ZONE : null })
            }
          />
        )}
      </ControlCard>

      <ControlCard
        title="Permissions"
        detail="One that is on is granted when the app asks."
        icon="lock-closed"
        tone="warning"
      >
        {PERMISSIONS.map(([name, label]) => (
          <Toggle
            key={name}
            label={label}
            isOn={settings.permissions[name] !== 'denied'}
            onChange={(isOn) => controls.setPermission(name, isOn ? 'granted' : 'denied')}
          />
        ))}
      </ControlCard>

      <ControlCard title="Text size" icon="text" tone="exercise">
        <Chips
          label="Text size"
          options={TEXT_SCALES}
          value={settings.textScale ?? 1}
          onChange={(textScale) => controls.configurePhone({ textScale })}
        />
      </ControlCard>
    </>
  );
}
