// The native projects repeat these values, and `npm run check:native` compares them.

/** The libwebrtc field trials of a sender. */
export const SENDER_FIELD_TRIALS = {
  // The display renders each frame as soon as it is decoded.
  'WebRTC-ForceSendPlayoutDelay': 'min_ms:0,max_ms:0',
  // The first value is the pacing rate as a multiple of the bandwidth estimate.
  'WebRTC-ProbingScreenshareBwe': '2.5,2875,80,40,-60,3',
  // No second initial probe, which would slow the first frame to the probe's rate.
  'WebRTC-Bwe-ProbingConfiguration': 'p2:0',
  // Otherwise 1% of random loss makes libwebrtc fill the link with padding, which delays frames.
  // Padding itself must stay on: after heavy loss, the bandwidth estimate needs it to recover.
  'WebRTC-Bwe-LossBasedBweV2': 'NotIncreaseIfInherentLossLessThanAverageLoss:false',
};

/**
 * A static screen emits no frames, so each capturer repeats the last one: at the preset's rate for
 * `burstDurationMs` after a change, then every `idleIntervalMs`.
 *
 * A change during a burst means that the screen is moving, and its first repeat waits
 * `motionGraceMs` longer. A repeat just ahead of the next change would make the frame rate limit
 * drop that change.
 */
export const FRAME_REPEAT_SCHEDULE = {
  burstDurationMs: 1000,
  idleIntervalMs: 500,
  motionGraceMs: 35,
};
