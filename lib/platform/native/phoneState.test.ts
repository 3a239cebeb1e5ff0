import { getCalendars } from 'expo-localization';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

import { flushPromises } from '../../../dev/fakes/FakeClock';
import { FakeLogger } from '../../../dev/fakes/FakeLogger';
import { systemClock } from './clock';
import { appLifecycle } from './lifecycle';
import { createNetwork } from './network';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

describe('network', () => {
  function collectStates(initialState) {
    getNetworkStateAsync.mockResolvedValue(initialState);
    const states = [];
    createNetwork(new FakeLogger()).subscribe((isOnline) => states.push(isOnline));
    return { states, changeState: addNetworkStateListener.mock.lastCall[0] };
  }

  test('reports each change once', async () => {
    const { states, changeState } = collectStates({ isConnected: false });
    await flushPromises();

    changeState({ isConnected: true, type: 'WIFI' });
    changeState({ isConnected: true, type: 'CELLULAR' });

    expect(states).toEqual([true, false, true]);
  });

  test('ignores an initial state that arrives after a change', async () => {
    const { states, changeState } = collectStates({ isConnected: false });

    changeState({ isConnected: true });
    await flushPromises();

    expect(states).toEqual([true]);
  });
});

test('lifecycle reports leaving and entering the foreground once each', () => {
  AppState.currentState = 'active';
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();
  appLifecycle.subscribe(listener);

  ['inactive', 'background', 'active'].forEach((state) => addEventListener.mock.lastCall[1](state));

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

describe('clock', () => {
  test('reads the time zone anew each time, since the phone may travel', () => {
    getCalendars.mockReturnValueOnce([{ timeZone: 'Europe/Berlin' }]);
    getCalendars.mockReturnValueOnce([{ timeZone: 'America/New_York' }]);

    expect(systemClock.getTimeZone()).toBe('Europe/Berlin');
    expect(systemClock.getTimeZone()).toBe('America/New_York');
  });

  test.each([
    ['Asia/Tokyo', 540],
    ['Pacific/Honolulu', -600],
    ['UTC', 0],
  ])('gives the offset of %s, whichever zone Date has kept', (timeZone, expectedOffsetMin) => {
    getCalendars.mockReturnValueOnce([{ timeZone }]);

    expect(systemClock.getUtcOffsetMin()).toBe(expectedOffsetMin);
  });
});
