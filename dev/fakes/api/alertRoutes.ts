import type { Account, Alarm, Alert } from '../../../lib/api/types';
import type { FakeApiData } from './FakeApiData';
import { Problem, type Routes } from './routeTypes';

function addAlert(
  data: FakeApiData,
  fields: Pick<Alert, 'id' | 'wearerId' | 'kind' | 'alarm'>,
): Alert {
  const deliveries = data.listActiveShares(fields.wearerId).map((share) => ({
    guardianId: share.guardianId ?? '',
    guardianName: share.guardianName ?? '',
    state: 'sent' as const,
  }));
  const createdAt = data.getIsoTime();
  const alert = { ...fields, createdAt, closedAt: null, isOpen: false, deliveries, responses: [] };
  data.alerts.unshift(alert);
  return alert;
}

/** Mirrors a danger alarm as an alert. Repeats and no-data alerts are not modelled. */
export function updateAlarmAlert(data: FakeApiData, wearerId: string, alarm: Alarm): void {
  if (alarm.severity !== 'danger') return;
  const alert =
    data.alerts.find(({ id }) => id === alarm.id) ??
    addAlert(data, { id: alarm.id, wearerId, kind: 'alarm', alarm });
  alert.alarm = alarm;
  alert.closedAt = alarm.resolvedAt;
  alert.isOpen = !alarm.resolvedAt && !alarm.ackAt;
}

export function createAlertRoutes(data: FakeApiData) {
  function publishChange(wearerId: string) {
    data.publishEvent(data.listReaderIds(wearerId), { type: 'alerts', wearerId });
  }

  function changeAlert(account: Account, alertId: string, change: (alert: Alert) => void) {
    const alert = data.alerts.find(({ id }) => id === alertId);
    if (!alert) throw new Problem(404, 'not_found');
    data.getReadableWearer(account, alert.wearerId);
    change(alert);
    publishChange(alert.wearerId);
  }

  return {
    'get /wearers/{id}/alerts': ({ id, getAccount }) => {
      data.getReadableWearer(getAccount(), id);
      return { alerts: data.alerts.filter((alert) => alert.wearerId === id) };
    },

    'post /alarms/{id}/ack': ({ id, getAccount }) => {
      const account = getAccount();
      const { id: guardianId, displayName: guardianName } = account;
      changeAlert(account, id, ({ alarm, responses, wearerId }) => {
        const time = data.getIsoTime();
        if (account.role === 'wearer') {
          if (alarm) updateAlarmAlert(data, wearerId, { ...alarm, ackAt: alarm.ackAt ?? time });
        } else if (!responses.some((response) => response.guardianId === guardianId)) {
          responses.push({ guardianId, guardianName, respondedAt: time });
        }
      });
    },

    'delete /alarms/{id}/ack': ({ id, getAccount }) => {
      const guardian = getAccount('guardian');
      changeAlert(guardian, id, (alert) => {
        alert.responses = alert.responses.filter(({ guardianId }) => guardianId !== guardian.id);
      });
    },

    'post /alerts/{id}/seen': ({ id, getAccount }) => {
      const guardian = getAccount('guardian');
      changeAlert(guardian, id, ({ deliveries }) => {
        const delivery = deliveries.find(({ guardianId }) => guardianId === guardian.id);
        if (delivery) delivery.state = 'seen';
      });
    },

    'post /test-alerts': ({ getAccount }) => {
      const { id: wearerId, role } = getAccount();
      if (role !== 'wearer') return;
      addAlert(data, { id: data.createId(), wearerId, kind: 'test', alarm: null });
      publishChange(wearerId);
    },
  } satisfies Partial<Routes>;
}
