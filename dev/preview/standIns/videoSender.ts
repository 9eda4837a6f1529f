import type { SendParameters, VideoSender } from '../../../src/services/webRtcTypes';

function ignoreClosedConnection(error: unknown): void {
  if (!(error instanceof DOMException && error.name === 'InvalidStateError')) {
    throw error;
  }
}

/**
 * Gives `sender` the semantics of react-native-webrtc: calls run in order, `getParameters` returns
 * a cached instance, and only the encoding fields that the phone supports are applied.
 */
export function wrapVideoSender(sender: RTCRtpSender): VideoSender {
  let cachedParameters: SendParameters = { encodings: [{ active: true }] };
  let lastCall: Promise<unknown> = Promise.resolve();

  const enqueueCall = (call: () => Promise<void>): Promise<void> => {
    const result = lastCall.then(call).catch(ignoreClosedConnection);
    lastCall = Promise.allSettled([result]);
    return result;
  };

  return {
    replaceTrack: track => enqueueCall(() => sender.replaceTrack(track as MediaStreamTrack | null)),
    getParameters: () => cachedParameters,
    setParameters({ encodings: [encoding] }) {
      const supportedFields = {
        active: encoding?.active ?? true,
        maxBitrate: encoding?.maxBitrate ?? undefined,
        maxFramerate: encoding?.maxFramerate ?? undefined,
        scaleResolutionDownBy: encoding?.scaleResolutionDownBy ?? undefined,
      };
      return enqueueCall(async () => {
        const parameters = sender.getParameters();
        parameters.encodings.forEach(current => Object.assign(current, supportedFields));
        await sender.setParameters(parameters);
        cachedParameters = { encodings: [supportedFields] };
      });
    },
  };
}
