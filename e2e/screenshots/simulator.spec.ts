import { savePage, test } from '../support';

test('the simulator beside the app', async ({ pairedWearer: { page, simulator } }) => {
  await simulator.takeReading(118);
  await simulator.configurePhone({ isSimulatorHidden: false });
  await page.setViewportSize({ width: 960, height: 900 });

  for (const tab of ['Devices', 'Phone', 'Inbox']) {
    await page.getByRole('radio', { name: tab }).click();
    await savePage(page, `simulator/${tab.toLowerCase()}`, 'light');
  }
});
