import { classifyNetworkQuality } from './mediaCondition';
import { createMediaSample } from './mediaSample';
import { createReport } from './testing/samples';

/** Returns the stats after `seconds` of a steady broadcast, with `changedEntries` replaced. */
function createReading(seconds, changedEntries = {}) {
  return {
    timeMs: seconds * 1000,
    decoder: {
      framesReceived: 28 * seconds,
      framesDecoded: 27 * seconds,
      totalDecodeTime: seconds / 8,
    },
    report: createReport({
      transport: { selectedCandidatePairId: 'candidate-pair' },
      'candidate-pair': {
        localCandidateId: 'local-candidate',
        currentRoundTripTime: 0.04,
        availableOutgoingBitrate: 5_000_000,
      },
      'local-candidate': { candidateType: 'relay' },
      'media-source': { frames: 30 * seconds, width: 2340, height: 1080 },
      'outbound-rtp': {
        codecId: 'codec',
        bytesSent: 250_000 * seconds,
        framesEncoded: 29 * seconds,
        totalEncodeTime: seconds / 4,
        frameWidth: 1560,
        frameHeight: 720,
        powerEfficientEncoder: true,
      },
      'remote-inbound-rtp': { fractionLost: 0.02 },
      codec: { mimeType: 'video/H264' },
      ...changedEntries,
    }),
  };
}

test('describes the interval between two readings', () => {
  expect(createMediaSample(createReading(10), createReading(12))).toEqual({
    intervalMs: 2000,
    route: 'relay',
    codec: 'H264',
    isHardwareEncoder: true,
    sourceShorterSidePixels: 1080,
    frameWidth: 1560,
    frameHeight: 720,
    bitsPerSecond: 2_000_000,
    availableBitsPerSecond: 5_000_000,
    roundTripMs: 40,
    lossRatio: 0.02,
    capturedFrameCount: 60,
    encodedFrameCount: 58,
    encodeTimeMs: 500,
    receivedFrameCount: 56,
    decodedFrameCount: 54,
    decodeTimeMs: 250,
  });
});

test('counts no frames for a source that was absent from the previous reading', () => {
  const pausedReading = createReading(10, { 'media-source': {} });
  expect(createMediaSample(pausedReading, createReading(11)).capturedFrameCount).toBe(0);
});

test('counts no frames for a counter that restarted', () => {
  const resumedReading = createReading(11, { 'media-source': { frames: 1 } });
  expect(createMediaSample(createReading(10), resumedReading).capturedFrameCount).toBe(0);
});

test('keeps the previous bandwidth estimate when a reading lacks one', () => {
  const sample = createMediaSample(createReading(10), createReading(11, { 'candidate-pair': {} }));
  expect(sample.availableBitsPerSecond).toBe(5_000_000);
});

test('does not look like a slow network before the first estimate', () => {
  const readings = [0, 1].map(seconds => createReading(seconds, { 'candidate-pair': {} }));
  expect(classifyNetworkQuality(createMediaSample(...readings))).toBe('good');
});
