import './testing/setAndroidPlatform';
import './testing/installNativeModules';
import { NativeModules } from 'react-native';

import { screenCapture } from './screenCapture.android';
import { flushPromises } from './testing/nativeEvents';
import {
  createStreamInfo,
  openPicker,
  testScreenCaptureContract,
  TRACK_ID,
} from './testing/screenCaptureContract';

const { WebRTCModule } = NativeModules;

let consentDialog;

function confirmPicker(displaySize = { width: 1440, height: 3200 }) {
  consentDialog.resolve(createStreamInfo(displaySize));
}

beforeEach(() => {
  WebRTCModule.getDisplayMedia.mockReturnValue(
    new Promise((resolve, reject) => {
      consentDialog = { resolve, reject };
    }),
  );
});

testScreenCaptureContract(screenCapture, confirmPicker);

test('asks for consent to the whole screen only', () => {
  openPicker(screenCapture);

  expect(WebRTCModule.getDisplayMedia).toHaveBeenCalledWith({
    android: { createConfigForDefaultDisplay: true },
  });
});

test('resolves to null when the user cancels', async () => {
  const { result } = openPicker(screenCapture);

  consentDialog.reject(new Error('NotAllowedError'));

  expect(await result).toBeNull();
});

test('rejects when the foreground service does not start', async () => {
  const { result } = openPicker(screenCapture);

  consentDialog.reject(new Error('AbortError'));

  await expect(result).rejects.toThrow('getDisplayMedia failed: AbortError');
});

test('releases a capture that the user confirms after an abort', async () => {
  const { result, abort } = openPicker(screenCapture);
  abort();
  await result;

  confirmPicker();
  await flushPromises();

  expect(WebRTCModule.mediaStreamTrackRelease).toHaveBeenCalledWith(TRACK_ID);
});

test.each([
  { width: 1440, height: 3200, expected: 1080 },
  { width: 720, height: 1600, expected: 720 },
  { width: 1280, height: 800, expected: 800 },
])('reports a shorter side of $expected for $width by $height', async ({ expected, ...size }) => {
  const { result } = openPicker(screenCapture);

  confirmPicker(size);

  expect((await result).shorterSidePixels).toBe(expected);
});
