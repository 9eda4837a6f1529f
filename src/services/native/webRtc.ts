import { Platform } from 'react-native';
import { RTCPeerConnection, RTCRtpSender } from 'react-native-webrtc';

import type { WebRtcService } from '../webRtcTypes';

export const webRtc: WebRtcService = {
  // H.264 is encoded in hardware, which saves battery. iOS can revoke that encoder in the background.
  codecOrder: Platform.OS === 'android' ? ['H264', 'AV1', 'VP8'] : ['AV1', 'VP8'],
  createPeerConnection: configuration => new RTCPeerConnection(configuration),
  getSenderCodecs: () => RTCRtpSender.getCapabilities('video').codecs,
};
