import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';

import type { BluetoothState } from '../../lib/platform/types';
import { groupShares } from '../../lib/sharing/shares';
import { useBluetoothState } from '../devices/useBluetoothState';
import { useAccount, useAppState, usePermissions, useServices } from '../hooks/useServices';
import { useShares } from '../sharing/useShares';
import { Screen } from '../ui/Screen';
import { SectionHeader } from '../ui/SectionHeader';
import { QueryContent } from '../ui/States';
import { AlertCheckList, AlertCheckSummary } from './AlertCheckList';
import { evaluateAlertChecks } from './alertChecks';
import { GuardianReachability } from './GuardianReachability';
import { GuardianTestCard, WearerTestCard } from './TestAlertCards';

interface PhoneChecksProps {
  bluetoothState: BluetoothState | null;
  isPushRegistered: boolean | null;
  /** Shown between the problems and the checks that passed. */
  children: ReactNode;
}

function PhoneChecks({ children, ...roleConditions }: PhoneChecksProps) {
  const { lifecycle, notifications } = useServices().adapters;
  const notificationPermission = usePermissions().statuses.notifications;
  const isOnline = useAppState((state) => state.isOnline);
  const isSignInRequired = useAppState((state) => state.isSignInRequired);
  const capabilities = useQuery({
    queryKey: ['alertCapabilities', notificationPermission],
    queryFn: () => notifications.getAlertCapabilities(),
    gcTime: 0,
  });
  const { refetch } = capabilities;

  // The settings change outside the app.
  useEffect(
    () => lifecycle.subscribe((isInForeground) => isInForeground && void refetch()),
    [lifecycle, refetch],
  );

  const conditions = { notificationPermission, isOnline, isSignInRequired, ...roleConditions };
  const checks = capabilities.data
    ? evaluateAlertChecks({ ...capabilities.data, ...conditions })
    : [];
  const passedChecks = checks.filter(({ status }) => status === 'passed');
  return (
    <>
      <QueryContent
        query={capabilities}
        errorTitle="Couldn’t read your phone’s settings"
        errorMessage="You can still run the test below."
      >
        {() => <AlertCheckSummary checks={checks} />}
      </QueryContent>
      <AlertCheckList checks={checks.filter(({ status }) => status !== 'passed')} />
      {children}
      {passedChecks.length > 0 && <SectionHeader title="Checked on this phone" />}
      <AlertCheckList checks={passedChecks} />
    </>
  );
}

function WearerAlertCheck() {
  return (
    <PhoneChecks bluetoothState={useBluetoothState()} isPushRegistered={null}>
      <WearerTestCard />
      <GuardianReachability />
    </PhoneChecks>
  );
}

function GuardianAlertCheck() {
  const [activeShare] = groupShares(useShares().data ?? []).active;
  return (
    <PhoneChecks bluetoothState={null} isPushRegistered={activeShare?.isGuardianReachable ?? null}>
      <GuardianTestCard />
    </PhoneChecks>
  );
}

export function AlertCheckScreen() {
  const { role } = useAccount();
  return (
    <Screen title="Alert check">
      {role === 'wearer' ? <WearerAlertCheck /> : <GuardianAlertCheck />}
    </Screen>
  );
}
