import { QUALITIES, type Quality } from '../qualityPresets';
import type { VideoCodec } from '../webRtcTypes';

import { classifyCondition, fitsBandwidth, type MediaCondition } from './mediaCondition';
import type { MediaSample } from './mediaSample';

type Trend = Exclude<MediaCondition, 'steady'>;

/** How long each trend has to last before the policy acts on it. */
const REACTION_DELAYS_MS: Record<Trend, number> = {
  congested: 1500,
  stalled: 3000,
  overloaded: 4000,
  underused: 4000,
};
/** A longer sample spans a suspension of the app, and must not decide anything by itself. */
const MAX_SAMPLE_WEIGHT_MS = 1000;
/** A step down this soon after a step up doubles the delay before the next step up. */
const FAILED_STEP_UP_WINDOW_MS = 15_000;
const MAX_STEP_UP_BACKOFF = 32;

export interface QualityState {
  /** The user's choice. */
  maxQuality: Quality;
  quality: Quality;
  /** The codecs that have not failed, most preferred first. */
  codecs: readonly VideoCodec[];
  /** The latest condition other than `steady`. */
  trend: Trend;
  trendDurationMs: number;
  sinceStepUpMs: number;
  stepUpBackoff: number;
}

export function createQualityState(
  maxQuality: Quality,
  codecs: readonly VideoCodec[],
): QualityState {
  return {
    maxQuality,
    quality: maxQuality,
    codecs,
    trend: 'underused',
    trendDurationMs: 0,
    sinceStepUpMs: Infinity,
    stepUpBackoff: 1,
  };
}

function getHigherQuality({ quality, maxQuality }: QualityState): Quality | undefined {
  return quality === maxQuality ? undefined : QUALITIES[QUALITIES.indexOf(quality) + 1];
}

function lowerQuality(state: QualityState, quality: Quality): QualityState {
  const hasStepUpFailed = state.sinceStepUpMs < FAILED_STEP_UP_WINDOW_MS;
  const hasStepUpHeld = !hasStepUpFailed && state.sinceStepUpMs !== Infinity;
  const backoff = hasStepUpFailed ? state.stepUpBackoff * 2 : state.stepUpBackoff;
  return {
    ...state,
    quality,
    sinceStepUpMs: Infinity,
    stepUpBackoff: hasStepUpHeld ? 1 : Math.min(backoff, MAX_STEP_UP_BACKOFF),
  };
}

/** Drops `failedCodec` and the codecs ahead of it, which the display did not accept. */
function switchCodec(state: QualityState, failedCodec: string): QualityState {
  const failedIndex = Math.max(
    0,
    state.codecs.findIndex(codec => codec === failedCodec),
  );
  const codecs = state.codecs.slice(failedIndex + 1);
  return codecs.length > 0 ? { ...state, codecs, stepUpBackoff: 1 } : state;
}

function applyTrend(state: QualityState, sample: MediaSample): QualityState {
  const lower = QUALITIES[QUALITIES.indexOf(state.quality) - 1];
  switch (state.trend) {
    case 'congested':
      // A preset that does not fit either would only prolong the congestion.
      return lower ? lowerQuality(state, fitsBandwidth(sample, lower) ? lower : 'low') : state;
    case 'overloaded':
      return lower ? lowerQuality(state, lower) : switchCodec(state, sample.codec);
    case 'stalled':
      return switchCodec(state, sample.codec);
    case 'underused':
      return { ...state, quality: getHigherQuality(state) ?? state.quality, sinceStepUpMs: 0 };
  }
}

/** Returns the state after `sample`. The caller applies a changed `quality` or `codecs`. */
export function updateQualityState(previous: QualityState, sample: MediaSample): QualityState {
  const weightMs = Math.min(sample.intervalMs, MAX_SAMPLE_WEIGHT_MS);
  const state = { ...previous, sinceStepUpMs: previous.sinceStepUpMs + weightMs };
  const trend = classifyCondition(sample, state.quality, getHigherQuality(state));
  if (trend === 'steady') {
    // Stats are noisy, so one such sample weakens the trend without ending it.
    return { ...state, trendDurationMs: Math.max(0, state.trendDurationMs - weightMs) };
  }

  const trendDurationMs = weightMs + (trend === state.trend ? state.trendDurationMs : 0);
  const backoff = trend === 'underused' ? state.stepUpBackoff : 1;
  return trendDurationMs < REACTION_DELAYS_MS[trend] * backoff
    ? { ...state, trend, trendDurationMs }
    : applyTrend({ ...state, trend, trendDurationMs: 0 }, sample);
}
