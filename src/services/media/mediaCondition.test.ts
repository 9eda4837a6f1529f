import { classifyCondition, classifyNetworkQuality } from './mediaCondition';
import { createSample, STATIC_SCREEN } from './testing/samples';

test.each([
  ['a good network', 'underused', {}],
  ['too little bandwidth', 'congested', { availableBitsPerSecond: 500_000 }],
  ['heavy loss', 'congested', { lossRatio: 0.2 }],
  ['a low estimate for a static screen', 'steady', { ...STATIC_SCREEN, availableBitsPerSecond: 1 }],
  ['no bandwidth to spare after a step up', 'steady', { availableBitsPerSecond: 1_100_000 }],
  ['captured frames that are not encoded', 'stalled', { encodedFrameCount: 0 }],
  ['received frames that are not decoded', 'stalled', { decodedFrameCount: 0 }],
  ['a slow software encoder', 'overloaded', { encodeTimeMs: 300 }],
  ['a slow decoder', 'overloaded', { decodeTimeMs: 700 }],
  ['a pipelined hardware encoder', 'underused', { encodeTimeMs: 300, isHardwareEncoder: true }],
  ['one slow frame of a static screen', 'steady', { ...STATIC_SCREEN, encodeTimeMs: 300 }],
  ['an encoder too slow for larger frames', 'steady', { encodeTimeMs: 100 }],
  [
    'that encoder on a 720p screen',
    'underused',
    { encodeTimeMs: 100, sourceShorterSidePixels: 720 },
  ],
])('at low quality, classifies %s as %s', (_description, expectedCondition, changes) => {
  expect(classifyCondition(createSample(changes), 'low', 'medium')).toBe(expectedCondition);
});

test('is steady on a good network when no step up is allowed', () => {
  expect(classifyCondition(createSample(), 'high', undefined)).toBe('steady');
});

test.each([
  ['a fast link', 'good', {}],
  ['a low estimate for a static screen', 'good', { ...STATIC_SCREEN, availableBitsPerSecond: 1 }],
  ['1 Mbit/s', 'fair', { availableBitsPerSecond: 1_000_000 }],
  ['5% loss', 'fair', { lossRatio: 0.05 }],
  ['a round trip of 300 ms', 'fair', { roundTripMs: 300 }],
  ['500 kbit/s', 'poor', { availableBitsPerSecond: 500_000 }],
  ['20% loss', 'poor', { lossRatio: 0.2 }],
  ['a round trip of 600 ms', 'poor', { ...STATIC_SCREEN, roundTripMs: 600 }],
])('rates %s as %s', (_description, expectedQuality, changes) => {
  expect(classifyNetworkQuality(createSample(changes))).toBe(expectedQuality);
});
