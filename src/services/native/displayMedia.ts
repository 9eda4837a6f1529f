import { mediaDevices, type MediaStreamTrack } from 'react-native-webrtc';

export interface DisplayMedia {
  track: MediaStreamTrack;
  /** Unlike `track.stop()`, this also stops Android's foreground service. */
  release(): void;
}

/** Starts react-native-webrtc's screen capture. Resolves to null when the user refuses consent. */
export async function openDisplayMedia(): Promise<DisplayMedia | null> {
  try {
    // The library cannot follow the size of a single app, so Android offers only the whole screen.
    const stream = await mediaDevices.getDisplayMedia({
      android: { createConfigForDefaultDisplay: true },
    });
    const [track] = stream.getVideoTracks() as [MediaStreamTrack];
    return { track, release: () => stream.release() };
  } catch (rejection) {
    // The rejection is not an Error, and it has the DOMException's name in `message`.
    const { message } = rejection as { message?: string };
    if (message === 'NotAllowedError') {
      return null;
    }
    throw new Error(`getDisplayMedia failed: ${message}`);
  }
}
