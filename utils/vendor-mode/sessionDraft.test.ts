import { createSessionDraft } from './sessionDraft';

test.each([
  ['an ordinary hour', '2027-10-31T12:20Z', '12:15'],
  ["the first occurrence of autumn's repeated hour", '2027-10-31T00:20Z', '00:15'],
  ["the second occurrence of autumn's repeated hour", '2027-10-31T01:20Z', '01:15'],
])('the default start is in the past during %s', (_, now, expectedStartTime) => {
  const draft = createSessionDraft(Date.parse(now), null);
  expect(draft).toMatchObject({ day: '2027-10-31', startTime: expectedStartTime });
});
