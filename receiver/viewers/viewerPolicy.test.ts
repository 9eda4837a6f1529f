import { MAX_VIEWER_CONNECTIONS } from '../../common/protocol/limits';
import { createParticipant } from '../testing/factories';

import { canAdmitViewer, getViewerQuality } from './viewerPolicy';

test('no number of viewers needs more than 65 megapixels a second at 16:9', () => {
  const pixelRates = Array.from({ length: MAX_VIEWER_CONNECTIONS }, (_, index) => {
    const { longerSide, frameRate } = getViewerQuality(index + 1);
    return (index + 1) * longerSide ** 2 * (9 / 16) * frameRate;
  });
  expect(Math.max(...pixelRates)).toBeLessThan(65e6);
});

test('admits the 32nd viewer but not the 33rd', () => {
  expect(canAdmitViewer(createParticipant('pupil'), null, 31)).toBe(true);
  expect(canAdmitViewer(createParticipant('pupil'), null, 32)).toBe(false);
});

test('admits a moderator above the limit', () => {
  expect(canAdmitViewer(createParticipant('teacher', { role: 'moderator' }), null, 32)).toBe(true);
});

test('admits the controller above the limit', () => {
  expect(canAdmitViewer(createParticipant('pupil'), 'pupil', 32)).toBe(true);
});
