import { ignoreStaleRevisions } from './pushes';

function deliverPushes(pushes) {
  const payloads = [];
  const listener = ignoreStaleRevisions(payload => payloads.push(payload));
  pushes.forEach(({ payload, revision, sessionId }) => listener(payload, revision, sessionId));
  return payloads;
}

test('skips an older revision of the same session', () => {
  const payloads = deliverPushes([
    { payload: 'newer', revision: 5, sessionId: 'first' },
    { payload: 'older', revision: 4, sessionId: 'first' },
  ]);
  expect(payloads).toEqual(['newer']);
});

test('accepts a lower revision from the next session', () => {
  const payloads = deliverPushes([
    { payload: 'previous', revision: 5, sessionId: 'first' },
    { payload: 'next', revision: 0, sessionId: 'second' },
  ]);
  expect(payloads).toEqual(['previous', 'next']);
});
