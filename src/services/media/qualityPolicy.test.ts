import { createQualityState, updateQualityState } from './qualityPolicy';
import { createSample, STATIC_SCREEN } from './testing/samples';

const SLOW_LINK = { availableBitsPerSecond: 500_000 };
const SLOW_ENCODER = { encodeTimeMs: 400 };
const STALLED_ENCODER = { encodedFrameCount: 0, encodeTimeMs: 0 };

let state;

/** Feeds samples for `durationMs`, and returns each quality and codec that the policy moved to. */
function feedSamples(durationMs, getChanges = () => ({})) {
  const steps = [];
  for (let sampleIndex = 0; sampleIndex < durationMs / 500; sampleIndex++) {
    const { quality, codecs } = state;
    state = updateQualityState(
      state,
      createSample({ codec: codecs[0], ...getChanges(sampleIndex) }),
    );
    if (state.quality !== quality) {
      steps.push(state.quality);
    }
    if (state.codecs !== codecs) {
      steps.push(state.codecs[0]);
    }
  }
  return steps;
}

beforeEach(() => {
  state = createQualityState('high', ['AV1', 'VP8']);
});

describe('stepping down', () => {
  test('takes one step when the next preset fits the bandwidth', () => {
    expect(feedSamples(60_000, () => ({ availableBitsPerSecond: 1_200_000 }))).toEqual(['medium']);
  });

  test('reaches the lowest preset 1.5 s after the bandwidth falls to 500 kbit/s', () => {
    expect(feedSamples(1500, () => SLOW_LINK)).toEqual(['low']);
  });

  test('passes through each preset under heavy loss', () => {
    expect(feedSamples(3000, () => ({ lossRatio: 0.2 }))).toEqual(['medium', 'low']);
  });

  test('ignores dips of one second', () => {
    expect(feedSamples(60_000, index => (index % 10 < 2 ? SLOW_LINK : {}))).toEqual([]);
  });

  test('ignores the low estimate of a static screen', () => {
    expect(feedSamples(60_000, () => ({ ...SLOW_LINK, ...STATIC_SCREEN }))).toEqual([]);
  });
});

describe('stepping up', () => {
  test('returns through each preset within 10 s of a recovered estimate', () => {
    feedSamples(5000, () => SLOW_LINK);
    expect(feedSamples(10_000)).toEqual(['medium', 'high']);
  });

  test("stops at the user's choice", () => {
    state = createQualityState('medium', ['AV1']);
    feedSamples(5000, () => SLOW_LINK);
    expect(feedSamples(60_000)).toEqual(['medium']);
  });

  test('is not held back by an occasional slow sample', () => {
    feedSamples(5000, () => SLOW_LINK);
    const getChanges = index => (index % 6 === 0 ? { encodeTimeMs: 120 } : {});
    expect(feedSamples(20_000, getChanges)).toEqual(['medium', 'high']);
  });

  test('does not oscillate while the estimate hovers around a threshold', () => {
    const getChanges = index => ({
      availableBitsPerSecond: index % 40 < 20 ? 1_400_000 : 1_700_000,
    });
    expect(feedSamples(600_000, getChanges)).toEqual(['medium']);
  });

  test('tries a preset that keeps failing at most every two minutes', () => {
    const getChanges = () => (state.quality === 'high' ? { lossRatio: 0.2 } : {});
    feedSamples(180_000, getChanges);
    expect(feedSamples(120_000, getChanges)).toEqual(['high', 'medium']);
  });
});

describe('switching the codec', () => {
  test.each([
    ['encoder', SLOW_ENCODER],
    ['decoder', { decodeTimeMs: 800 }],
  ])('follows the lower presets when the %s is overloaded', (_name, changes) => {
    expect(feedSamples(12_000, () => changes)).toEqual(['medium', 'low', 'VP8']);
  });

  test.each([
    ['encoder', STALLED_ENCODER],
    ['decoder', { decodedFrameCount: 0, decodeTimeMs: 0 }],
  ])('keeps the preset when the %s stalls', (_name, changes) => {
    expect(feedSamples(3000, () => changes)).toEqual(['VP8']);
  });

  test('skips the codecs that the display did not accept', () => {
    state = createQualityState('high', ['H264', 'AV1', 'VP8']);
    expect(feedSamples(3000, () => ({ ...STALLED_ENCODER, codec: 'AV1' }))).toEqual(['VP8']);
  });

  test('never gives up the last codec', () => {
    expect(feedSamples(60_000, () => STALLED_ENCODER)).toEqual(['VP8']);
  });

  test('is not caused by an encoder that drops frames on a slow link', () => {
    expect(feedSamples(60_000, () => ({ ...STALLED_ENCODER, ...SLOW_LINK }))).toEqual(['low']);
  });

  test('is not caused by one sample that spans a suspension', () => {
    expect(feedSamples(500, () => ({ ...STALLED_ENCODER, intervalMs: 30_000 }))).toEqual([]);
  });
});
