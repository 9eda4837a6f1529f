import { type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';

import type { VideoViewProps } from '../../../src/services/DeviceServices';

export function VideoView({ track, style }: VideoViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    if (videoRef.current) {
      videoRef.current.srcObject = new MediaStream([track as MediaStreamTrack]);
    }
  }, [track]);

  return (
    <View style={style}>
      <video ref={videoRef} className="video-view" autoPlay muted playsInline />
    </View>
  );
}
