import { type ReactElement, useEffect, useState } from 'react';
import { MediaStream, type MediaStreamTrack, RTCView } from 'react-native-webrtc';

import type { VideoViewProps } from '../DeviceServices';

/** Mount it after the answer is applied: the native module does not know `track` before then. */
export function VideoView({ track, style }: VideoViewProps): ReactElement {
  const [streamUrl, setStreamUrl] = useState<string>();

  // RTCView renders a stream, not a track.
  useEffect(() => {
    const stream = new MediaStream([track as MediaStreamTrack]);
    setStreamUrl(stream.toURL());
    return () => stream.release();
  }, [track]);

  // At zOrder 0, Android draws the annotation canvas above the video.
  return <RTCView streamURL={streamUrl} objectFit="contain" zOrder={0} style={style} />;
}
