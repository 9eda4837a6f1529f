import { QUALITY_PRESETS } from '../qualityPresets';

import {
  addBitrateParameters,
  createEncodingParameters,
  selectCodecPreferences,
} from './senderSettings';

function createAnswer(payloadTypes) {
  return [
    `m=video 9 UDP/TLS/RTP/SAVPF ${payloadTypes}`,
    'a=rtpmap:45 AV1/90000',
    'a=fmtp:45 profile=0',
    'a=rtpmap:96 VP8/90000',
    '',
  ].join('\r\n');
}

test('keeps the capability objects of the listed codecs in order, then retransmission', () => {
  const capabilities = ['VP8', 'rtx', 'VP9', 'H264', 'H264'].map((name, index) => ({
    mimeType: `video/${name}`,
    payloadType: index,
  }));
  const preferences = selectCodecPreferences(capabilities, ['H264', 'AV1', 'VP8']);
  expect(preferences.map(entry => capabilities.indexOf(entry))).toEqual([3, 4, 0, 1]);
});

test("scales the shorter side down to the preset's", () => {
  expect(createEncodingParameters(QUALITY_PRESETS.low, 1440)).toEqual({
    maxBitrate: QUALITY_PRESETS.low.maxBitsPerSecond,
    maxFramerate: 15,
    scaleResolutionDownBy: 2,
  });
});

test('never scales up', () => {
  expect(createEncodingParameters(QUALITY_PRESETS.high, 720).scaleResolutionDownBy).toBe(1);
});

test("the maximum bitrate is the highest preset's, so that the quality can rise later", () => {
  expect(addBitrateParameters(createAnswer('45 96'), QUALITY_PRESETS.low)).toContain(
    'x-google-max-bitrate=12000;',
  );
});

describe('the start bitrate', () => {
  test("extends the first codec's format parameters", () => {
    expect(addBitrateParameters(createAnswer('45 96'), QUALITY_PRESETS.high)).toContain(
      '\r\na=fmtp:45 profile=0;x-google-max-bitrate=12000;x-google-start-bitrate=8000\r\n',
    );
  });

  test('gets a line of its own for a codec without parameters', () => {
    expect(addBitrateParameters(createAnswer('96 45'), QUALITY_PRESETS.high)).toContain(
      'VP8/90000\r\na=fmtp:96 x-google-max-bitrate=12000;x-google-start-bitrate=2000\r\n',
    );
  });

  test("stays within the preset's limit", () => {
    expect(addBitrateParameters(createAnswer('45 96'), QUALITY_PRESETS.low)).toContain(
      'bitrate=3000\r\n',
    );
  });

  test('leaves an answer that rejects video unchanged', () => {
    const answer = 'm=video 0 UDP/TLS/RTP/SAVPF 0\r\n';
    expect(addBitrateParameters(answer, QUALITY_PRESETS.high)).toBe(answer);
  });
});
