import { useMutation } from '@tanstack/react-query';

import { DEVICE_PERMISSIONS } from '../../lib/account/permissionsService';
import { formatCount } from '../../lib/units/numbers';
import { useServices } from '../hooks/useServices';
import { Banner } from '../ui/Banner';
import { RowGroup } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { showSnackbar } from '../ui/Snackbar';
import { Text } from '../ui/Text';
import type { AlertCheck, AlertFix } from './alertChecks';

const STATUS_TONES = { passed: 'inRange', failed: 'danger', unknown: 'warning' } as const;

function CheckRow({ check: { title, icon, status, detail, fix } }: { check: AlertCheck }) {
  const { account, adapters, permissions } = useServices();
  const fixing = useMutation({
    async mutationFn(chosenFix: AlertFix) {
      if (chosenFix === 'signIn') return account.showSignIn();
      if (chosenFix === 'allowDevices')
        return permissions.requestOrOpenSettings(DEVICE_PERMISSIONS);
      if (chosenFix === 'allowNotifications')
        return permissions.requestOrOpenSettings(['notifications']);
      return adapters.notifications.openSystemSettings(chosenFix);
    },
    onError: () =>
      showSnackbar('That setting couldn’t be opened. Look for it in your phone’s settings.'),
  });
  const row = { icon, title, detail, tone: STATUS_TONES[status] };
  if (!fix) {
    return (
      <Row
        {...row}
        trailing={status === 'passed' && <Icon name="checkmark-circle" color="inRange" />}
      />
    );
  }
  const action = (
    <Text weight="bold" color="brand">
      {status === 'failed' ? 'Fix' : 'Open'}
    </Text>
  );
  return <Row {...row} trailing={action} onPress={() => fixing.mutate(fix)} />;
}

export function AlertCheckList({ checks }: { checks: AlertCheck[] }) {
  if (checks.length === 0) return null;
  return (
    <RowGroup>
      {checks.map((check) => (
        <CheckRow key={check.title} check={check} />
      ))}
    </RowGroup>
  );
}

export function AlertCheckSummary({ checks }: { checks: AlertCheck[] }) {
  const failedCount = checks.filter(({ status }) => status === 'failed').length;
  if (failedCount === 0) {
    return (
      <Banner
        tone="inRange"
        icon="shield-checkmark"
        title="No problems found"
        message="Run a test to be sure that it’s loud enough."
      />
    );
  }
  return (
    <Banner
      tone="danger"
      icon="warning"
      title={`${formatCount(failedCount, 'thing')} could stop an alarm`}
      message="Fix what’s listed below, then run a test."
    />
  );
}
