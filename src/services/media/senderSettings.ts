import { QUALITY_PRESETS, type QualityPreset } from '../qualityPresets';
import type { CodecCapability, EncodingParameters, VideoCodec } from '../webRtcTypes';

// VP8 and H.264 overshoot a high start bitrate, and then stall on a lossy link.
const AV1_START_KILOBITS_PER_SECOND = 8000;
const DEFAULT_START_KILOBITS_PER_SECOND = 2000;
// Not the current preset's limit, because the quality can rise during a connection.
const MAX_KILOBITS_PER_SECOND = QUALITY_PRESETS.high.maxBitsPerSecond / 1000;

/** Returns the entries of `capabilities` for `codecs`, in that order, and for retransmission. */
export function selectCodecPreferences(
  capabilities: CodecCapability[],
  codecs: readonly VideoCodec[],
): CodecCapability[] {
  return [...codecs, 'rtx'].flatMap(name =>
    capabilities.filter(({ mimeType }) => mimeType === `video/${name}`),
  );
}

export function createEncodingParameters(
  preset: QualityPreset,
  sourceShorterSidePixels: number,
): EncodingParameters {
  return {
    maxBitrate: preset.maxBitsPerSecond,
    maxFramerate: preset.framesPerSecond,
    scaleResolutionDownBy: Math.max(1, sourceShorterSidePixels / preset.shorterSidePixels),
  };
}

/**
 * Adds a start and a maximum bitrate to the first video codec of `answerSdp`. libwebrtc otherwise
 * starts at 300 kbit/s, which blurs the first second, and probes at 5 Mbit/s at most, which
 * underestimates a fast link and overestimates a rate-limited one.
 */
export function addBitrateParameters(answerSdp: string, preset: QualityPreset): string {
  const payloadType = /^m=video \S+ \S+ (\d+)/m.exec(answerSdp)?.[1];
  const rtpmapLine = new RegExp(`^a=rtpmap:${payloadType} .*`, 'm');
  const fmtpLine = new RegExp(`^a=fmtp:${payloadType} .*`, 'm');
  const isAv1 = answerSdp.includes(`a=rtpmap:${payloadType} AV1/`);
  const kilobitsPerSecond = Math.min(
    isAv1 ? AV1_START_KILOBITS_PER_SECOND : DEFAULT_START_KILOBITS_PER_SECOND,
    preset.maxBitsPerSecond / 1000,
  );
  const parameters = [
    `x-google-max-bitrate=${MAX_KILOBITS_PER_SECOND}`,
    `x-google-start-bitrate=${kilobitsPerSecond}`,
  ].join(';');
  return fmtpLine.test(answerSdp)
    ? answerSdp.replace(fmtpLine, line => `${line};${parameters}`)
    : answerSdp.replace(rtpmapLine, line => `${line}\r\na=fmtp:${payloadType} ${parameters}`);
}
