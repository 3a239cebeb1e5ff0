import { fireEvent, screen } from '@testing-library/react-native';

import { renderGuardianApp } from '../../dev/testing/renderGuardianApp';

const chooseOption = async (name) => fireEvent.press(await screen.findByRole('radio', { name }));

it('saves the unit and the no-data interval', async () => {
  const { server, account, advanceClock } = await renderGuardianApp('/preferences');

  await chooseOption('mmol/L');
  await screen.findByRole('radio', { name: 'mmol/L', checked: true });
  await chooseOption('15 min');
  await advanceClock(0);

  expect(server.data.getUser(account.id).preferences).toEqual({
    unit: 'mmol',
    noDataIntervalMin: 15,
  });
});

it('shows the stored choice again when the save fails', async () => {
  const { server } = await renderGuardianApp('/preferences');
  server.getFault = ({ route }) => (route === 'put /account/preferences' ? 'unreachable' : null);

  await chooseOption('Off');

  expect(await screen.findByText('Your change wasn’t saved')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '30 min' })).toBeChecked();
});
