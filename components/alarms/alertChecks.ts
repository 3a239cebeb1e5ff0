import type {
  AlertCapabilities,
  BluetoothState,
  Notifications,
  PermissionStatus,
} from '../../lib/platform/types';
import type { IconName } from '../ui/Icon';

export type AlertFix =
  | 'allowNotifications'
  | 'allowDevices'
  | 'signIn'
  | Parameters<Notifications['openSystemSettings']>[0];

export interface AlertCheck {
  title: string;
  icon: IconName;
  /** `unknown` where the OS hides the setting. */
  status: 'passed' | 'failed' | 'unknown';
  detail: string;
  /** Missing where the app cannot open the setting; `detail` then says what to do. */
  fix?: AlertFix;
}

export interface PhoneConditions extends AlertCapabilities {
  notificationPermission: PermissionStatus;
  isOnline: boolean;
  isSignInRequired: boolean;
  /** Null for a guardian. */
  bluetoothState: BluetoothState | null;
  /** Whether the server has this guardian's push token; null for a wearer or while unknown. */
  isPushRegistered: boolean | null;
}

interface CheckDefinition extends Pick<AlertCheck, 'title' | 'icon' | 'fix'> {
  passedText: string;
  failedText: string;
  /** Without it, a check whose result is null does not apply and is left out. */
  unknownText?: string;
  isPassed(conditions: PhoneConditions): boolean | null;
}

const CHECK_DEFINITIONS: CheckDefinition[] = [
  {
    title: 'Notifications',
    icon: 'notifications',
    fix: 'allowNotifications',
    passedText: 'Allowed',
    failedText: 'Off. Nothing shows while Kindose is closed.',
    isPassed: ({ notificationPermission }) => notificationPermission === 'granted',
  },
  {
    title: 'Sound',
    icon: 'volume-high',
    fix: 'notifications',
    passedText: 'On for danger alarms',
    failedText: 'Off. Danger alarms arrive silently.',
    isPassed: ({ isSoundEnabled }) => isSoundEnabled,
  },
  {
    title: 'Do Not Disturb',
    icon: 'moon',
    fix: 'do_not_disturb',
    passedText: 'Alarms get through',
    failedText: 'It would silence alarms. Let Kindose through.',
    unknownText: 'Allow Kindose in each Focus, and leave silent mode off.',
    isPassed: ({ canBypassDoNotDisturb }) => canBypassDoNotDisturb,
  },
  {
    title: 'Battery limits',
    icon: 'battery-half',
    fix: 'battery',
    passedText: 'Runs in the background',
    failedText: 'Your phone may stop Kindose. Set it to unrestricted.',
    isPassed: ({ isBatteryUnrestricted }) => isBatteryUnrestricted,
  },
  {
    title: 'Power saving',
    icon: 'leaf',
    passedText: 'Off',
    failedText: 'On, which can delay alarms. Turn it off in your battery settings.',
    isPassed: ({ isLowPowerMode }) => !isLowPowerMode,
  },
  {
    title: 'Device access',
    icon: 'lock-closed',
    fix: 'allowDevices',
    passedText: 'Allowed',
    failedText: 'Your patch and meter can’t report to this phone.',
    isPassed: ({ bluetoothState }) => (bluetoothState === 'unauthorized' ? false : null),
  },
  {
    title: 'Bluetooth',
    icon: 'bluetooth',
    passedText: 'On',
    failedText: 'Turn it on so that your patch and meter can report.',
    isPassed: ({ bluetoothState }) =>
      bluetoothState === 'on' || bluetoothState === 'off' ? bluetoothState === 'on' : null,
  },
  {
    title: 'Internet',
    icon: 'wifi',
    passedText: 'Connected',
    failedText: 'Alerts can’t pass between phones. Turn on Wi-Fi or mobile data.',
    isPassed: ({ isOnline }) => isOnline,
  },
  {
    title: 'Sharing',
    icon: 'people',
    fix: 'signIn',
    passedText: 'On',
    failedText: 'Paused until you sign in again.',
    isPassed: ({ isSignInRequired }) => (isSignInRequired ? false : null),
  },
  {
    title: 'Alerts to this phone',
    icon: 'phone-portrait',
    passedText: 'Set up',
    failedText: 'Not set up, so alerts come by email. Allow notifications and reopen Kindose.',
    isPassed: ({ isPushRegistered }) => isPushRegistered,
  },
];

export function evaluateAlertChecks(conditions: PhoneConditions): AlertCheck[] {
  return CHECK_DEFINITIONS.flatMap((definition): AlertCheck[] => {
    const { title, icon, fix, passedText, failedText, unknownText } = definition;
    const isPassed = definition.isPassed(conditions);
    if (isPassed) return [{ title, icon, status: 'passed', detail: passedText }];
    if (isPassed === false) return [{ title, icon, fix, status: 'failed', detail: failedText }];
    return unknownText ? [{ title, icon, fix, status: 'unknown', detail: unknownText }] : [];
  });
}
