import { describeGuardianStatus } from './guardianStatusText';

const ACTIVE_SHARE = { wearerId: 'mia', inviteEmail: 'dana@example.com', state: 'active' };

function listTexts(input) {
  const defaults = {
    alert: undefined,
    shares: [ACTIVE_SHARE],
    isUploaded: false,
    uploadBlocker: null,
  };
  return describeGuardianStatus({ ...defaults, ...input }).map(({ text }) => text);
}

it.each([
  ['pending', 'Not sent to Dana yet'],
  ['sent', 'Sent to Dana'],
  ['seen', 'Dana has seen it'],
  ['unreachable', 'Dana can’t be reached, so it goes by email'],
])('describes a %s delivery', (state, expected) => {
  const alert = {
    deliveries: [{ guardianId: 'dana', guardianName: 'Dana', state }],
    responses: [],
  };
  expect(listTexts({ alert })).toEqual([expected]);
});

it('shows a response for that guardian alone', () => {
  const deliveries = [
    { guardianId: 'dana', guardianName: 'Dana', state: 'seen' },
    { guardianId: 'sam', guardianName: 'Sam', state: 'sent' },
  ];
  const responses = [{ guardianId: 'dana', respondedAt: '2026-03-02T13:42:00Z' }];
  expect(listTexts({ alert: { deliveries, responses } })).toEqual([
    expect.stringMatching(/^Dana is on it · 1:42/),
    'Sent to Sam',
  ]);
});

it.each([
  [{}, /^Not sent to your guardians yet/],
  [{ uploadBlocker: 'offline', shares: undefined }, /^Not sent yet: no connection/],
  [{ uploadBlocker: 'signInRequired' }, /^Not sent yet: sign in again/],
  [{ isUploaded: true }, /^Checking/],
  [{ shares: [{ ...ACTIVE_SHARE, state: 'pending' }] }, /no guardian/],
])('claims no delivery before the server reports one, given %j', (input, expected) => {
  expect(listTexts(input)).toEqual([expect.stringMatching(expected)]);
});
