import { describeDangerProgress, formatDangerTitle, listOpenDangers, needsSignal } from './dangers';
import {
  buildAlarmAlert,
  buildAlert,
  buildCarbs,
  buildReading,
  buildResponse,
  buildWearer,
  getPastTime,
  GUARDIAN_ID,
  NOW_MS,
} from './testing/fixtures';
import { toWearerSnapshot } from './wearerSnapshot';

const listDangers = (...wearers) => listOpenDangers(wearers.map(toWearerSnapshot));
const getDanger = (alerts, records = []) => listDangers(buildWearer('Mia', { alerts, records }))[0];
const describeProgress = (alerts, records, unit = 'mgdl') =>
  describeDangerProgress(getDanger(alerts, records), unit, NOW_MS);

describe('listOpenDangers', () => {
  it('puts an older low before another wearer’s newer dangers', () => {
    const miaAlerts = [
      buildAlarmAlert(1, { type: 'high_glucose', value: '300' }),
      buildAlarmAlert(2, { type: 'occlusion', value: '' }),
    ];

    const dangers = listDangers(
      buildWearer('Mia', { alerts: miaAlerts }),
      buildWearer('Theo', { alerts: [buildAlarmAlert(9)] }),
    );

    expect(dangers.map((danger) => formatDangerTitle(danger, 'mgdl'))).toEqual([
      'Theo is low',
      'Mia is high',
      'Mia: Patch blocked',
    ]);
  });

  it('joins repeated lows into one danger with the newest value', () => {
    const alerts = [buildAlarmAlert(1, { value: '52' }), buildAlarmAlert(15)];

    expect(listDangers(buildWearer('Mia', { alerts }))).toMatchObject([
      { alarm: { value: '52' }, alerts },
    ]);
  });

  it('takes the newest low by its own time, whatever the upload order', () => {
    expect(getDanger([buildAlarmAlert(15), buildAlarmAlert(1, { value: '52' })]).alarm.value).toBe(
      '52',
    );
  });

  it('leaves out closed, test and no-data alerts', () => {
    const alerts = [
      buildAlarmAlert(5, {}, { isOpen: false }),
      buildAlert('test', 1),
      buildAlert('no_data', 1),
    ];

    expect(listDangers(buildWearer('Mia', { alerts }))).toEqual([]);
  });
});

describe('needsSignal', () => {
  const buildSeenDelivery = (guardianId) => [
    { guardianId, guardianName: guardianId, state: 'seen' },
  ];

  it.each([
    ['a new danger', {}, true],
    ['one that only another guardian has seen', { deliveries: buildSeenDelivery('sam') }, true],
    ['one that this guardian has seen', { deliveries: buildSeenDelivery(GUARDIAN_ID) }, false],
    ['one that a guardian is on', { responses: [buildResponse('Sam', 0)] }, false],
  ])('decides for %s', (_, overrides, expected) => {
    expect(needsSignal(getDanger([buildAlarmAlert(1, {}, overrides)]), GUARDIAN_ID)).toBe(expected);
  });

  it('signals a second low although the first had a response', () => {
    const answeredAlert = buildAlarmAlert(15, {}, { responses: [buildResponse('Dana', 14)] });

    expect(needsSignal(getDanger([buildAlarmAlert(0), answeredAlert]), GUARDIAN_ID)).toBe(true);
  });
});

describe('describeDangerProgress', () => {
  it('does not count carbs from before the low', () => {
    expect(describeProgress([buildAlarmAlert(5)], [buildCarbs(60, 30)])).toBe(
      'No answer from Mia yet.\nNo carbs logged since.',
    );
  });

  it('counts carbs whose typed time is the minute of the alarm', () => {
    expect(describeProgress([buildAlarmAlert(4.5)], [buildCarbs(15, 5)])).toMatch(
      /Carbs: 15 g at 1:37\sPM\./,
    );
  });

  it('counts carbs from between two lows', () => {
    const alerts = [buildAlarmAlert(0), buildAlarmAlert(15)];

    expect(describeProgress(alerts, [buildCarbs(15, 12)])).toContain('Carbs: 15 g');
  });

  it('gives the acknowledgement and a newer reading in the guardian’s unit', () => {
    const alert = buildAlarmAlert(20, {
      type: 'high_glucose',
      value: '300',
      ackAt: getPastTime(19),
    });

    expect(describeProgress([alert], [buildReading(234, 2)], 'mmol')).toMatch(
      /^Mia acknowledged at 1:23\sPM\.\nNew reading: 13\.0 mmol\/L at 1:40\sPM\.$/,
    );
  });

  it('says that the wearer’s phone has gone silent', () => {
    const [danger] = listDangers(
      buildWearer('Mia', { lastSyncAt: getPastTime(20), alerts: [buildAlarmAlert(20)] }),
    );

    expect(describeDangerProgress(danger, 'mgdl', NOW_MS)).toContain(
      'Their phone was last heard 20 min ago.',
    );
  });

  it('does not call the alarm’s own reading new', () => {
    const reading = buildReading(65, 4);

    expect(
      describeProgress([buildAlarmAlert(5, { sourceId: reading.payload.id })], [reading]),
    ).not.toContain('New reading');
  });
});
