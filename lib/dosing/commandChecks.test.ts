import fc from 'fast-check';

import { checkBolus, checkResume } from './commandChecks';

const CONTEXT = {
  patch: { state: 'active', reservoirU: 100 },
  connection: 'connected',
  isLogRead: true,
  pendingCommand: null,
  pendingStops: { bolus: false, tempBasal: false, suspend: false },
  activeBolus: null,
  basalEvents: [],
  settings: { maxBolus: 10, maxBasal: 2 },
};

test.each([
  ['noPatch', { patch: null }],
  ...['pairing', 'suspended', 'occluded', 'expired', 'empty'].map((state) => [
    state,
    { patch: { state } },
  ]),
  ...['connecting', 'bluetoothOff', 'unauthorized', 'replaced'].map((connection) => [
    connection,
    { connection },
  ]),
  ['readingLog', { isLogRead: false }],
  ['unconfirmed', { pendingCommand: { status: 'unconfirmed' }, connection: 'connecting' }],
  ['unconfirmed', { activeBolus: { isUnconfirmed: true } }],
  ['commandPending', { pendingCommand: { status: 'sent' } }],
  ['suspendPending', { pendingStops: { suspend: true } }],
  ['bolusRunning', { activeBolus: { state: 'delivering' } }],
  ['aboveMaxBolus', { settings: { maxBolus: 1.95 } }],
  ['aboveReservoir', { patch: { state: 'active', reservoirU: 1.95 } }],
])('a 2 U bolus is blocked as %s', (reason, overrides) => {
  expect(checkBolus(2, { ...CONTEXT, ...overrides })).toEqual({
    reason,
    message: expect.any(String),
  });
});

test('the hard cap holds whatever the settings say', () => {
  const block = checkBolus(26, { ...CONTEXT, settings: { maxBolus: 100 } });
  expect(block.message).toBe('Above your maximum bolus of 25 U');
});

test('exactly the steps from 0.05 U to the maximum pass', () => {
  const property = fc.property(fc.integer({ min: -100, max: 1200 }), (hundredths) => {
    const isAllowed = hundredths % 5 === 0 && hundredths >= 5 && hundredths <= 1000;
    return (checkBolus(hundredths / 100, CONTEXT) === null) === isAllowed;
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test.each([
  ['suspended', undefined],
  ['active', 'notSuspended'],
  ['occluded', 'occluded'],
])('resuming a patch that is %s is blocked as %s', (state, reason) => {
  expect(checkResume({ ...CONTEXT, patch: { state } })?.reason).toBe(reason);
});
