import type { DecoderStats } from '../../common/protocol/dataChannels';

export async function readDecoderStats(peerConnection: RTCPeerConnection): Promise<DecoderStats> {
  const report = await peerConnection.getReceivers()[0]?.getStats();
  const inbound: RTCInboundRtpStreamStats | undefined = Array.from(report?.values() ?? []).find(
    ({ type }) => type === 'inbound-rtp',
  );
  const { framesReceived = 0, framesDecoded = 0, totalDecodeTime = 0 } = inbound ?? {};
  return { framesReceived, framesDecoded, totalDecodeTime };
}

export function serveDecoderStats(
  channel: RTCDataChannel,
  peerConnection: RTCPeerConnection,
): void {
  channel.addEventListener('message', async () => {
    const stats = await readDecoderStats(peerConnection);
    if (channel.readyState === 'open') {
      channel.send(JSON.stringify(stats));
    }
  });
}
