import { FRAME_REPEAT_SCHEDULE, SENDER_FIELD_TRIALS } from '../../common/webrtc/mediaTuning';

import { assertValue, findMatches, KOTLIN_DIRECTORY } from './projectFiles.mts';

const TRIALS = Object.entries(SENDER_FIELD_TRIALS);
const { burstDurationMs, idleIntervalMs, motionGraceMs } = FRAME_REPEAT_SCHEDULE;

const NATIVE_COPIES = [
  {
    filePath: `${KOTLIN_DIRECTORY}/MainApplication.kt`,
    pattern: /"(WebRTC-.*)"/g,
    expected: TRIALS.map(([name, value]) => `${name}/${value}/`),
  },
  {
    filePath: 'ios/Chalkbeam/AppDelegate.swift',
    pattern: /("WebRTC-.*")/g,
    expected: TRIALS.map(([name, value]) => `"${name}": "${value}"`),
  },
  {
    filePath: `${KOTLIN_DIRECTORY}/FrameRepeater.kt`,
    pattern: /const val (\w+_MS = \d+)L/g,
    expected: [
      `BURST_DURATION_MS = ${burstDurationMs}`,
      `IDLE_INTERVAL_MS = ${idleIntervalMs}`,
      `MOTION_GRACE_MS = ${motionGraceMs}`,
    ],
  },
  {
    filePath: 'ios/BroadcastExtension/FrameStreamer.swift',
    pattern: /let (\w+Ms: Double = \d+)/g,
    expected: [
      `burstDurationMs: Double = ${burstDurationMs}`,
      `idleIntervalMs: Double = ${idleIntervalMs}`,
      `motionGraceMs: Double = ${motionGraceMs}`,
    ],
  },
];

/** Compares the native field trials and frame repeat schedules with common/webrtc/mediaTuning.ts. */
export function checkMediaTuning(): void {
  for (const { filePath, pattern, expected } of NATIVE_COPIES) {
    assertValue(`the tuning in ${filePath}`, findMatches(filePath, pattern), expected);
  }
}
