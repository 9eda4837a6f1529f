import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Sets the upper limits of the next screen capture. */
  setCaptureLimits(shorterSidePixels: number, framesPerSecond: number): void;
  /** Android runs a headless task, and iOS plays silence. Both calls are idempotent. */
  startBackgroundExecution(): void;
  stopBackgroundExecution(): void;
  setKeepScreenOn(isEnabled: boolean): void;
  /** Raises the local network prompt on iOS. Android has none below target SDK 37. */
  requestLocalNetworkAccess(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('ChalkbeamDevice');
