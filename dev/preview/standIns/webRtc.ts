import type { WebRtcService } from '../../../src/services/webRtcTypes';
import { getDeviceState } from '../device/deviceState';

import { createPeerConnection } from './peerConnection';

export const webRtc: WebRtcService = {
  get codecOrder() {
    return getDeviceState().codecOrder;
  },
  createPeerConnection,
  getSenderCodecs: () => RTCRtpSender.getCapabilities('video')?.codecs ?? [],
};
