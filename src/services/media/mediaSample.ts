import type { DecoderStats } from '../../../common/protocol/dataChannels';
import type { StatsReport } from '../webRtcTypes';

import { classifyRoute, type Route } from './route';
import { findSelectedPair, findStats, getStatsById } from './statsReport';

/** The cumulative stats of a broadcast connection at one time. */
export interface StatsReading {
  timeMs: number;
  report: StatsReport;
  decoder: DecoderStats;
}

/** What happened on a broadcast connection between two readings. */
export interface MediaSample {
  intervalMs: number;
  route: Route;
  /** The MIME subtype, such as `AV1`. */
  codec: string;
  isHardwareEncoder: boolean;
  /** The shorter side of the captured frames, before the encoder scales them. */
  sourceShorterSidePixels: number;
  frameWidth: number;
  frameHeight: number;
  bitsPerSecond: number;
  availableBitsPerSecond: number;
  roundTripMs: number;
  lossRatio: number;
  capturedFrameCount: number;
  encodedFrameCount: number;
  encodeTimeMs: number;
  receivedFrameCount: number;
  decodedFrameCount: number;
  decodeTimeMs: number;
}

export function createMediaSample(previous: StatsReading, current: StatsReading): MediaSample {
  const getIncrease = (readCounter: (reading: StatsReading) => number | undefined): number => {
    const value = readCounter(current) ?? 0;
    return Math.max(0, value - (readCounter(previous) ?? value));
  };
  const getOutboundIncrease = (name: 'bytesSent' | 'framesEncoded' | 'totalEncodeTime'): number =>
    getIncrease(reading => findStats(reading.report, 'outbound-rtp')[name]);

  const { report } = current;
  const intervalMs = Math.max(1, current.timeMs - previous.timeMs);
  const outbound = findStats(report, 'outbound-rtp');
  const source = findStats(report, 'media-source');
  const pair = findSelectedPair(report);
  // libwebrtc omits the estimate before it has one, and for a moment when bandwidth collapses.
  const estimate =
    pair.availableOutgoingBitrate ?? findSelectedPair(previous.report).availableOutgoingBitrate;

  return {
    intervalMs,
    route: classifyRoute(
      getStatsById(report, 'local-candidate', pair.localCandidateId),
      getStatsById(report, 'remote-candidate', pair.remoteCandidateId),
    ),
    codec: getStatsById(report, 'codec', outbound.codecId).mimeType?.replace('video/', '') ?? '',
    isHardwareEncoder: outbound.powerEfficientEncoder ?? false,
    sourceShorterSidePixels: Math.min(source.width ?? 0, source.height ?? 0),
    frameWidth: outbound.frameWidth ?? 0,
    frameHeight: outbound.frameHeight ?? 0,
    bitsPerSecond: (getOutboundIncrease('bytesSent') * 8 * 1000) / intervalMs,
    availableBitsPerSecond: estimate ?? Number.MAX_SAFE_INTEGER,
    roundTripMs: (pair.currentRoundTripTime ?? 0) * 1000,
    lossRatio: findStats(report, 'remote-inbound-rtp').fractionLost ?? 0,
    capturedFrameCount: getIncrease(reading => findStats(reading.report, 'media-source').frames),
    encodedFrameCount: getOutboundIncrease('framesEncoded'),
    encodeTimeMs: getOutboundIncrease('totalEncodeTime') * 1000,
    receivedFrameCount: getIncrease(({ decoder }) => decoder.framesReceived),
    decodedFrameCount: getIncrease(({ decoder }) => decoder.framesDecoded),
    decodeTimeMs: getIncrease(({ decoder }) => decoder.totalDecodeTime) * 1000,
  };
}
