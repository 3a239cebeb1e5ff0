import { useMutation } from '@tanstack/react-query';

import { DEVICE_PERMISSIONS } from '../../lib/account/permissionsService';
import { formatCount } from '../../lib/units/numbers';
import { useServices } from '../hooks/useServices';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { showSnackbar } from '../ui/Snackbar';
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
  const label = status === 'failed' ? 'Fix' : 'Open';
  const trailing = fix ? (
    <Button
      label={label}
      accessibilityLabel={`${label} ${title}`}
      variant="accent"
      isCompact
      onPress={() => fixing.mutate(fix)}
    />
  ) : (
    status === 'passed' && <Icon name="checkmark-circle" color="inRange" />
  );
  return (
    <Row
      icon={icon}
      tone={STATUS_TONES[status]}
      title={title}
      detail={detail}
      trailing={trailing}
    />
  );
}

/** The verdict, then what needs attention, then what passed. */
export function AlertCheckList({ checks }: { checks: AlertCheck[] }) {
  const failedCount = checks.filter(({ status }) => status === 'failed').length;
  const groups = {
    attention: checks.filter(({ status }) => status !== 'passed'),
    passed: checks.filter(({ status }) => status === 'passed'),
  };
  return (
    <>
      {failedCount > 0 ? (
        <Banner
          tone="danger"
          icon="warning"
          title={`${formatCount(failedCount, 'thing')} could stop an alarm`}
          message="Fix what’s marked below, then run a test."
        />
      ) : (
        <Banner
          tone="inRange"
          icon="shield-checkmark"
          title="No problems found"
          message="Run a test to be sure that it’s loud enough."
        />
      )}
      {Object.entries(groups).map(
        ([name, group]) =>
          group.length > 0 && (
            <RowGroup key={name}>
              {group.map((check) => (
                <CheckRow key={check.title} check={check} />
              ))}
            </RowGroup>
          ),
      )}
    </>
  );
}
