import { QUALITIES, type Quality } from '../qualityPresets';
import type { VideoCodec } from '../webRtcTypes';

import { classifyCondition, type MediaCondition } from './mediaCondition';
import type { MediaSample } from './mediaSample';

/** How long each condition has to last before the policy acts on it. */
const REACTION_DELAYS_MS: Record<MediaCondition, number> = {
  congested: 1500,
  stalled: 3000,
  overloaded: 4000,
  underused: 5000,
  steady: Infinity,
};
/** A step down this soon after a step up doubles the delay before the next step up. */
const FAILED_STEP_UP_WINDOW_MS = 15_000;
const MAX_STEP_UP_BACKOFF = 16;

export interface QualityState {
  /** The user's choice. */
  maxQuality: Quality;
  quality: Quality;
  /** The codecs that have not failed, most preferred first. */
  codecs: readonly VideoCodec[];
  condition: MediaCondition;
  conditionDurationMs: number;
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
    condition: 'steady',
    conditionDurationMs: 0,
    sinceStepUpMs: Infinity,
    stepUpBackoff: 1,
  };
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
  return codecs.length > 0 ? { ...state, codecs } : state;
}

/** Returns the state after `sample`. The caller applies a changed `quality` or `codecs`. */
export function updateQualityState(previous: QualityState, sample: MediaSample): QualityState {
  const qualityIndex = QUALITIES.indexOf(previous.quality);
  const lower = QUALITIES[qualityIndex - 1];
  const higher = previous.quality === previous.maxQuality ? undefined : QUALITIES[qualityIndex + 1];

  const condition = classifyCondition(sample, previous.quality, higher);
  const earlierDurationMs = condition === previous.condition ? previous.conditionDurationMs : 0;
  const conditionDurationMs = earlierDurationMs + sample.intervalMs;
  const sinceStepUpMs = previous.sinceStepUpMs + sample.intervalMs;
  const backoff = condition === 'underused' ? previous.stepUpBackoff : 1;
  if (conditionDurationMs < REACTION_DELAYS_MS[condition] * backoff) {
    return { ...previous, condition, conditionDurationMs, sinceStepUpMs };
  }

  const state = { ...previous, condition, conditionDurationMs: 0, sinceStepUpMs };
  switch (condition) {
    case 'congested':
      return lower ? lowerQuality(state, lower) : state;
    case 'overloaded':
      return lower ? lowerQuality(state, lower) : switchCodec(state, sample.codec);
    case 'stalled':
      return switchCodec(state, sample.codec);
    case 'underused':
      return { ...state, quality: higher ?? state.quality, sinceStepUpMs: 0 };
    case 'steady':
      return state;
  }
}
