import { describeAlert } from './alertText';
import {
  buildAlarmAlert,
  buildAlert,
  buildResponse,
  getPastTime,
  GUARDIAN_ID,
  NOW_MS,
} from './testing/fixtures';

const context = { wearerName: 'Mia', guardianId: GUARDIAN_ID, unit: 'mgdl', nowMs: NOW_MS };

it.each([
  ['Waiting for an answer', buildAlarmAlert(1)],
  ['Ended without an answer', buildAlarmAlert(90, {}, { isOpen: false })],
  ['Mia acknowledged', buildAlarmAlert(1, { ackAt: getPastTime(0) })],
  [
    'You, Sam responded',
    buildAlarmAlert(1, {}, { responses: [buildResponse('Dana', 0), buildResponse('Sam', 0)] }),
  ],
  ['Still waiting for data', buildAlert('no_data', 8)],
  ['Only a test', buildAlert('test', 8)],
])('gives the detail "%s"', (detail, alert) => {
  expect(describeAlert(alert, context).detail).toBe(detail);
});

it('N3: titles a low with its value in the guardian’s unit', () => {
  expect(describeAlert(buildAlarmAlert(1), { ...context, unit: 'mmol' }).title).toBe(
    'Low glucose, 3.6',
  );
});

it('says when data came back', () => {
  const alert = buildAlert('no_data', 30, { closedAt: getPastTime(10) });

  expect(describeAlert(alert, context).detail).toMatch(/^Back at 1:32\sPM$/);
});

it('dates a late upload by when the alarm was raised', () => {
  const alert = buildAlarmAlert(24 * 60, {}, { createdAt: getPastTime(0) });

  expect(describeAlert(alert, context).timeText).toBe('Yesterday');
});
