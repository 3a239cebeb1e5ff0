import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { MINUTE_MS, SECOND_MS } from '../../lib/units/time';
import { getButton, renderWearer } from '../../dev/testing/renderWearer';

async function openConfirmation() {
  const app = await renderWearer();
  await app.press('Bolus');
  app.fill('Carbs, g', '40');
  app.fill('Amount, units', '4');
  await app.press('Confirm');
  return app;
}

const getHeading = (name) => screen.getByRole('heading', { name });

test('shows the progress, then the result and the reservoir', async () => {
  const app = await openConfirmation();
  await app.hold('Deliver 4 units');
  await app.advanceClock(40 * SECOND_MS);
  expect(screen.getByRole('progressbar', { name: '1 of 4 units delivered' })).toBeVisible();

  await app.advanceClock(2 * MINUTE_MS);
  expect(getHeading('Bolus delivered')).toBeVisible();
  expect(screen.getByLabelText('Reservoir: 96 U')).toBeVisible();
});

test('A1: delivers and cancels with a screen reader alone, and speaks the amounts', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  const app = await openConfirmation();
  fireEvent(getButton('Deliver 4 units'), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });
  await app.press('Yes, deliver 4 units');
  expect(announce).toHaveBeenCalledWith('Delivering bolus: 4 units');

  await app.advanceClock(20 * SECOND_MS);
  await app.press('Cancel bolus');
  expect(announce).toHaveBeenCalledWith('Bolus cancelled: 0.5 of 4 units delivered');
});

test('B7: shows a cancel as pending until the patch reports the amount', async () => {
  const app = await openConfirmation();
  await app.hold('Deliver 4 units');
  await app.perform(() => app.patch.setInRange(false));
  await app.press('Cancel bolus');
  await app.advanceClock(20 * SECOND_MS);
  expect(getHeading('Cancelling bolus')).toBeVisible();

  await app.perform(() => app.patch.setInRange(true));
  await app.advanceClock(5 * SECOND_MS);
  expect(getHeading('Bolus cancelled')).toBeVisible();
});

test('B1: shows a lost ack as unconfirmed, then as the log reports it', async () => {
  const app = await openConfirmation();
  app.patch.dropNextAck(MINUTE_MS);
  await app.hold('Deliver 4 units');
  await app.advanceClock(10 * SECOND_MS);
  expect(getHeading('We can’t tell yet whether 4 U went in')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();

  await app.advanceClock(3 * MINUTE_MS);
  expect(screen.getByLabelText('4 of 4 units delivered')).toBeVisible();
});

test('keeps an unconfirmed bolus counted after its patch is removed', async () => {
  const app = await openConfirmation();
  app.patch.dropNextAck(MINUTE_MS);
  await app.hold('Deliver 4 units');
  await app.advanceClock(10 * SECOND_MS);
  await app.press('Remove this patch');
  await app.press('I have taken it off my body', 'checkbox');
  await app.press('Remove patch');
  expect(screen.getByText('Counted in full')).toBeVisible();
});

test('logs the carbs once when a refused bolus is tried again', async () => {
  const app = await openConfirmation();
  app.patch.rejectNextCommand();
  await app.hold('Deliver 4 units');
  await app.press('Acknowledge');
  expect(screen.getByText(/No insulin went in/)).toBeVisible();

  await app.press('Try again');
  await app.press('Confirm');
  await app.hold('Deliver 4 units');
  expect(getHeading('Delivering bolus')).toBeVisible();
  expect(await app.wearer.records.listRecords('carb_entries')).toMatchObject([{ grams: 40 }]);
});
