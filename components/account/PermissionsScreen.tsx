import { useMutation } from '@tanstack/react-query';
import { Redirect } from 'expo-router';
import { useState } from 'react';

import { DEVICE_PERMISSIONS } from '../../lib/account/permissionsService';
import type { PermissionsState } from '../../lib/account/types';
import { describeError } from '../../lib/api/apiError';
import type { Role } from '../../lib/api/types';
import type { PermissionName, PermissionStatus } from '../../lib/platform/types';
import { useExclusiveMutation } from '../hooks/useExclusiveMutation';
import { useAccount, useAppState, usePermissions, useServices } from '../hooks/useServices';
import { Button } from '../ui/Button';
import { FieldMessage } from '../ui/FieldMessage';
import { Screen } from '../ui/Screen';
import { EntryHeading } from './EntryHeading';
import { PermissionCard, type PermissionText } from './PermissionCard';

interface PermissionGroup extends PermissionText {
  names: PermissionName[];
}

const NOTIFICATIONS: Omit<PermissionGroup, 'purpose'> = {
  names: ['notifications'],
  icon: 'notifications',
  tone: 'danger',
  title: 'Notifications',
};

const PERMISSION_GROUPS: Record<Role, PermissionGroup[]> = {
  wearer: [
    {
      ...NOTIFICATIONS,
      purpose: 'So that a low, a high or a patch problem reaches you with the phone locked.',
      deniedWarning: 'Turned off. You may miss alarms while Kindose isn’t on screen.',
    },
    {
      names: DEVICE_PERMISSIONS,
      icon: 'bluetooth',
      tone: 'insulin',
      title: 'Bluetooth and location',
      purpose:
        'To find and talk to your patch and meter. Phones tie this to location, but Kindose never looks up where you are.',
      deniedWarning: 'Turned off. Your patch and meter stay locked until both are allowed.',
    },
    {
      names: ['contacts'],
      icon: 'people',
      tone: 'carbs',
      title: 'Contacts',
      purpose: 'Optional. To pick a guardian’s email instead of typing it.',
    },
  ],
  guardian: [
    {
      ...NOTIFICATIONS,
      purpose: 'So that you hear at once when someone you follow is in danger, day or night.',
      deniedWarning: 'Turned off. Alerts will only come by email, which is easy to miss.',
    },
  ],
};

function getGroupStatus(
  { names }: PermissionGroup,
  statuses: PermissionsState['statuses'],
): PermissionStatus {
  if (names.some((name) => statuses[name] === 'denied')) return 'denied';
  return names.every((name) => statuses[name] === 'granted') ? 'granted' : 'undetermined';
}

export function PermissionsScreen() {
  const { account, permissions } = useServices();
  const groups = PERMISSION_GROUPS[useAccount().role];
  const { statuses } = usePermissions();
  const needsPermissionsStep = useAppState((state) => state.needsPermissionsStep);
  const [isFirstRun] = useState(needsPermissionsStep);
  const request = useMutation({ mutationFn: permissions.requestOrOpenSettings });
  const completion = useExclusiveMutation({ mutationFn: completeStep });
  const error = request.error ?? completion.error;

  async function completeStep() {
    const requiredNames = groups.flatMap((group) => (group.deniedWarning ? group.names : []));
    for (const name of requiredNames) {
      if (statuses[name] === 'undetermined') await permissions.request(name);
    }
    await account.completePermissionsStep();
  }

  if (isFirstRun && !needsPermissionsStep) return <Redirect href="/" />;
  return (
    <Screen
      title={isFirstRun ? undefined : 'Permissions'}
      footer={
        isFirstRun && (
          <Button
            label="Continue"
            isBusy={completion.isPending}
            onPress={() => completion.mutate()}
          />
        )
      }
    >
      {isFirstRun && (
        <EntryHeading title="Before you start" message="What Kindose needs, and why." />
      )}
      {groups.map((group) => (
        <PermissionCard
          key={group.title}
          text={group}
          status={getGroupStatus(group, statuses)}
          onRequest={() => request.mutate(group.names)}
        />
      ))}
      <FieldMessage
        error={error && describeError(error)}
        hint="You can change your mind at any time."
        isCentered
      />
    </Screen>
  );
}
