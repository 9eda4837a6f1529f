import { QUALITY_PRESETS, type Quality } from '../qualityPresets';

import type { MediaSample } from './mediaSample';

/** The bandwidth below which moving content no longer fits each preset. */
const MIN_BITS_PER_SECOND: Record<Quality, number> = {
  low: 600_000,
  medium: 1_000_000,
  high: 1_500_000,
};
/** A static screen is repeated at 2 frames per second. */
const MIN_MOVING_FRAMES_PER_SECOND = 5;
const CONGESTED_LOSS_RATIO = 0.1;
const FAIR_LOSS_RATIO = 0.03;
const FAIR_ROUND_TRIP_MS = 200;
const POOR_ROUND_TRIP_MS = 500;
/** The fractions of the frame interval that software encoding and decoding may take. */
const ENCODE_BUDGET = 0.4;
const DECODE_BUDGET = 0.9;
/** The margin that a step up needs, so that it is not followed by a step down. */
const HEADROOM_FACTOR = 1.3;

export type MediaCondition = 'congested' | 'stalled' | 'overloaded' | 'steady' | 'underused';
export type NetworkQuality = 'good' | 'fair' | 'poor';

function isScreenMoving(sample: MediaSample): boolean {
  return (sample.capturedFrameCount * 1000) / sample.intervalMs >= MIN_MOVING_FRAMES_PER_SECOND;
}

export function fitsBandwidth(sample: MediaSample, quality: Quality): boolean {
  return sample.availableBitsPerSecond >= MIN_BITS_PER_SECOND[quality];
}

function lacksBandwidth(sample: MediaSample, quality: Quality): boolean {
  return !fitsBandwidth(sample, quality) || sample.lossRatio > CONGESTED_LOSS_RATIO;
}

function isCodecStalled(sample: MediaSample): boolean {
  return (
    (sample.capturedFrameCount > 0 && sample.encodedFrameCount === 0) ||
    (sample.receivedFrameCount > 0 && sample.decodedFrameCount === 0)
  );
}

/** Returns the time per frame of the encoder or decoder, whichever is worse, over its budget. */
function getCodecLoad(sample: MediaSample, quality: Quality): number {
  const frameIntervalMs = 1000 / QUALITY_PRESETS[quality].framesPerSecond;
  const encodeMs = sample.encodeTimeMs / Math.max(1, sample.encodedFrameCount);
  const decodeMs = sample.decodeTimeMs / Math.max(1, sample.decodedFrameCount);
  // A hardware encoder works on several frames at once, so its time per frame is no limit.
  const encodeLoad = sample.isHardwareEncoder ? 0 : encodeMs / (frameIntervalMs * ENCODE_BUDGET);
  return Math.max(encodeLoad, decodeMs / (frameIntervalMs * DECODE_BUDGET));
}

function hasHeadroom(sample: MediaSample, quality: Quality, higherQuality: Quality): boolean {
  const { shorterSidePixels } = QUALITY_PRESETS[quality];
  const higherSidePixels = Math.min(
    QUALITY_PRESETS[higherQuality].shorterSidePixels,
    sample.sourceShorterSidePixels,
  );
  const sideRatio = Math.max(1, higherSidePixels / shorterSidePixels);
  return (
    sample.availableBitsPerSecond >= MIN_BITS_PER_SECOND[higherQuality] * HEADROOM_FACTOR &&
    sample.lossRatio <= CONGESTED_LOSS_RATIO &&
    getCodecLoad(sample, higherQuality) * sideRatio ** 2 * HEADROOM_FACTOR <= 1
  );
}

/** `higherQuality` is the next step up, if one is allowed. */
export function classifyCondition(
  sample: MediaSample,
  quality: Quality,
  higherQuality: Quality | undefined,
): MediaCondition {
  if (lacksBandwidth(sample, quality)) {
    // A static screen sends too little for the bandwidth estimate to mean anything.
    return isScreenMoving(sample) ? 'congested' : 'steady';
  }
  if (isCodecStalled(sample)) {
    return 'stalled';
  }
  if (isScreenMoving(sample) && getCodecLoad(sample, quality) > 1) {
    return 'overloaded';
  }
  return higherQuality && hasHeadroom(sample, quality, higherQuality) ? 'underused' : 'steady';
}

export function classifyNetworkQuality(sample: MediaSample): NetworkQuality {
  const isMoving = isScreenMoving(sample);
  if (sample.roundTripMs > POOR_ROUND_TRIP_MS || (isMoving && lacksBandwidth(sample, 'low'))) {
    return 'poor';
  }
  const isConstrained = lacksBandwidth(sample, 'high') || sample.lossRatio > FAIR_LOSS_RATIO;
  return sample.roundTripMs > FAIR_ROUND_TRIP_MS || (isMoving && isConstrained) ? 'fair' : 'good';
}
