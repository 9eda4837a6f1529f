import { type ComponentRef, createRef, type ReactElement } from 'react';
import { findNodeHandle, NativeModules, StyleSheet, View } from 'react-native';
import { ScreenCapturePickerView } from 'react-native-webrtc';

const pickerRef = createRef<ComponentRef<typeof ScreenCapturePickerView>>();

/** iOS opens its broadcast picker only from a system button, which this view holds out of sight. */
export function BroadcastPickerHost(): ReactElement {
  return (
    <View aria-hidden style={styles.host}>
      <ScreenCapturePickerView ref={pickerRef} />
    </View>
  );
}

export function showBroadcastPicker(): void {
  if (!pickerRef.current) {
    throw new Error('PickerHost must be mounted before startCapture is called');
  }
  NativeModules.ScreenCapturePickerViewManager.show(findNodeHandle(pickerRef.current));
}

const styles = StyleSheet.create({
  host: { position: 'absolute', width: 0, height: 0, overflow: 'hidden' },
});
