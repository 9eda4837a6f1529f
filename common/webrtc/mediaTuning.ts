/**
 * libwebrtc field trials of a sender: zero playout delay, and faster pacing of screen content.
 * The native projects repeat these values, and `npm run check:native` compares them.
 */
export const SENDER_FIELD_TRIALS = {
  'WebRTC-ForceSendPlayoutDelay': 'min_ms:0,max_ms:0',
  'WebRTC-ProbingScreenshareBwe': '2.5,2875,80,40,-60,3',
};

/**
 * A static screen emits no frames, so each capturer repeats the last one: at the preset's rate for
 * `burstDurationMs` after a change, then every `idleIntervalMs`.
 */
export const FRAME_REPEAT_SCHEDULE = { burstDurationMs: 1000, idleIntervalMs: 500 };
