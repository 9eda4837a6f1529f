import './testing/installNativeModules';
import { render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { MediaStreamTrack } from 'react-native-webrtc';

import { VideoView } from './VideoView';

const { WebRTCModule } = NativeModules;

const track = new MediaStreamTrack({ id: 'display-track', remote: true, peerConnectionId: 7 });

test('shows the whole of a stream that holds the remote track', () => {
  render(<VideoView track={track} />);

  const { streamURL, objectFit } = screen.root.props;
  expect(WebRTCModule.mediaStreamAddTrack).toHaveBeenCalledWith(streamURL, 7, 'display-track');
  expect(objectFit).toBe('contain');
});

test('releases the stream but not the track on unmount', () => {
  render(<VideoView track={track} />);
  const { streamURL } = screen.root.props;

  screen.unmount();

  expect(WebRTCModule.mediaStreamRelease).toHaveBeenCalledWith(streamURL);
  expect(WebRTCModule.mediaStreamTrackRelease).not.toHaveBeenCalled();
});
