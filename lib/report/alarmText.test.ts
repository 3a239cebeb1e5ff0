import { describeAlarm } from './alarmText';

it.each([
  ['low_glucose', '65', 'mgdl', 'Low glucose', '65 mg/dL'],
  ['low_glucose', '65', 'mmol', 'Low glucose', '3.6 mmol/L'],
  ['low_glucose', 'LO', 'mmol', 'Low glucose', 'LO'],
  ['high_glucose', 'HI', 'mgdl', 'High glucose', 'HI'],
  ['low_reservoir', '9.95', 'mgdl', 'Low reservoir', '9.9 U left'],
  ['low_reservoir', '0', 'mgdl', 'Reservoir empty', 'Insulin delivery stopped'],
  ['delivery_failed', 'unconfirmed:4.3', 'mgdl', 'Bolus not confirmed', '4.3 U may have gone in'],
  ['delivery_failed', 'failed:2', 'mgdl', 'Bolus failed', '2 U wasn’t delivered in full'],
  ['delivery_failed', 'unconfirmed', 'mgdl', 'Change not confirmed', 'The patch didn’t answer'],
  ['no_delivery', '120', 'mgdl', 'No insulin', 'No delivery for 2 h'],
  ['lost_connection', '15', 'mgdl', 'Patch out of reach', 'No status for 15 min'],
])('describes %s %s in %s', (type, value, unit, title, detail) => {
  expect(describeAlarm({ type, value }, unit)).toEqual({ title, detail });
});
