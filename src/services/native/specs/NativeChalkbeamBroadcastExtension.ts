import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export type BroadcastStartedEvent = {
  /** The shorter side of the frames that the extension sends. */
  shorterSidePixels: number;
};

/** iOS only: events of the Broadcast Upload Extension. */
export interface Spec extends TurboModule {
  /** The extension has its first frame and is waiting for the app's socket. */
  readonly onBroadcastStarted: CodegenTypes.EventEmitter<BroadcastStartedEvent>;
  readonly onBroadcastStopped: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('ChalkbeamBroadcastExtension');
