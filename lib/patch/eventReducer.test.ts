import { createPendingBolus } from './bolusTransitions';
import { reduceEvent } from './eventReducer';

const ACTIVATED_AT = '2026-03-02T12:00:00.000Z';
const BOLUS = createPendingBolus(
  { id: 'id', deviceId: 'patch', requestedU: 5 },
  Date.parse(ACTIVATED_AT),
);

function reduce(event, overrides = {}) {
  const state = {
    session: { seq: 4, command: null, stops: [] },
    device: { id: 'patch', state: 'active', activatedAt: ACTIVATED_AT },
    basalEvents: [],
    bolus: null,
    tempBasal: null,
    ...overrides,
  };
  return reduceEvent(state, { id: 'id', seq: 5, uptimeSec: 60, ...event });
}

test.each([
  [5, undefined, 'completed'],
  [5, 'cancelled', 'completed'],
  [2, 'cancelled', 'cancelled'],
  [2, 'suspended', 'cancelled'],
  [2, 'occluded', 'failed'],
  [0, 'empty', 'failed'],
  [2, undefined, 'failed'],
])('%d of 5 U with reason %s is %s', (units, reason, state) => {
  const { bolus } = reduce({ evt: 'delivered', units, reason }, { bolus: BOLUS });
  expect(bolus).toMatchObject({ state, deliveredU: units, endedAt: '2026-03-02T12:01:00.000Z' });
});

test('a replayed start leaves a logged outcome as it is', () => {
  const bolus = { ...BOLUS, state: 'cancelled', deliveredU: 2, stopReason: 'cancelled' };
  expect(reduce({ evt: 'bolus_started', units: 5 }, { bolus }).bolus).toEqual(bolus);
});

test('the log overrules a bolus that was recorded as never run', () => {
  const bolus = { ...BOLUS, state: 'failed', stopReason: 'rejected' };
  expect(reduce({ evt: 'bolus_started', units: 5 }, { bolus }).bolus.state).toBe('delivering');
});

test.each([
  [6, 6],
  [4, 5],
  [-3, 5],
  [900, 5],
])('a start of %d U for a 5 U request counts %d U', (units, requestedU) => {
  expect(reduce({ evt: 'bolus_started', units }, { bolus: BOLUS }).bolus).toMatchObject({
    requestedU,
  });
});

test.each([
  { evt: 'bolus_started', units: 900 },
  { evt: 'temp_started', percent: 900, minutes: 60 },
  { evt: 'basal_set', segments: [{ startHour: 0, rateUh: 50 }], utcOffsetMin: 0 },
])('an impossible $evt advances seq and stores nothing', (event) => {
  const { session, ...records } = reduce(event);
  expect(session.seq).toBe(5);
  expect(Object.values(records).filter(Boolean)).toEqual([]);
});

test('a pending cancel outlasts the start of its bolus and ends with its delivery', () => {
  const state = { bolus: BOLUS, session: { command: null, stops: [{ id: 'id', type: 'bolus' }] } };
  expect(reduce({ evt: 'bolus_started', units: 5 }, state).session.stops).toHaveLength(1);
  expect(reduce({ evt: 'delivered', units: 1 }, state).session.stops).toEqual([]);
});
