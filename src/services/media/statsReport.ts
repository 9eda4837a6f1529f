import type { StatsReport } from '../webRtcTypes';

export interface CandidateStats {
  candidateType?: 'host' | 'srflx' | 'prflx' | 'relay';
  address?: string;
  relayProtocol?: string;
}

/** The members of the standard stats dictionaries that the app reads. Times are in seconds. */
interface StatsByType {
  transport: { bytesReceived?: number; selectedCandidatePairId?: string };
  'candidate-pair': {
    localCandidateId?: string;
    remoteCandidateId?: string;
    currentRoundTripTime?: number;
    availableOutgoingBitrate?: number;
  };
  'local-candidate': CandidateStats;
  'remote-candidate': CandidateStats;
  'media-source': { frames?: number; width?: number; height?: number };
  'outbound-rtp': {
    codecId?: string;
    bytesSent?: number;
    framesEncoded?: number;
    framesSent?: number;
    totalEncodeTime?: number;
    frameWidth?: number;
    frameHeight?: number;
    powerEfficientEncoder?: boolean;
  };
  'remote-inbound-rtp': { fractionLost?: number };
  'inbound-rtp': { frameWidth?: number; frameHeight?: number };
  codec: { mimeType?: string };
}

/** Returns the first entry of `type`, or an empty object. */
export function findStats<Type extends keyof StatsByType>(
  report: StatsReport,
  type: Type,
): StatsByType[Type] {
  return ([...report.values()].find(entry => entry.type === type) ?? {}) as StatsByType[Type];
}

/** Returns the entry of `type` with `id`, or an empty object. */
export function getStatsById<Type extends keyof StatsByType>(
  report: StatsReport,
  type: Type,
  id: string = '',
): StatsByType[Type] {
  const entry = report.get(id);
  return (entry?.type === type ? entry : {}) as StatsByType[Type];
}

export function findSelectedPair(report: StatsReport): StatsByType['candidate-pair'] {
  const { selectedCandidatePairId } = findStats(report, 'transport');
  return getStatsById(report, 'candidate-pair', selectedCandidatePairId);
}
