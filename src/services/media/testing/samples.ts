/** Half a second of moving content on a good network, with `changes` applied. */
export function createSample(changes = {}) {
  return {
    intervalMs: 500,
    route: 'local',
    codec: 'AV1',
    isHardwareEncoder: false,
    sourceShorterSidePixels: 1080,
    frameWidth: 1080,
    frameHeight: 2340,
    bitsPerSecond: 2_000_000,
    availableBitsPerSecond: 10_000_000,
    roundTripMs: 10,
    lossRatio: 0,
    capturedFrameCount: 10,
    encodedFrameCount: 10,
    encodeTimeMs: 20,
    receivedFrameCount: 10,
    decodedFrameCount: 10,
    decodeTimeMs: 20,
    ...changes,
  };
}

export const STATIC_SCREEN = {
  capturedFrameCount: 1,
  encodedFrameCount: 1,
  encodeTimeMs: 2,
  receivedFrameCount: 1,
  decodedFrameCount: 1,
  decodeTimeMs: 2,
};

/** Returns a stats report with one entry per key of `entriesByType`, whose ID is its type. */
export function createReport(entriesByType) {
  return new Map(Object.entries(entriesByType).map(([type, entry]) => [type, { type, ...entry }]));
}
