import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { QualityPreset } from './qualityPresets';
import type { VideoTrack, WebRtcService } from './webRtcTypes';

export type Unsubscribe = () => void;

export interface ScreenCapture {
  track: VideoTrack;
  /** The shorter side of the frames of `track`. Rotation does not change it. */
  shorterSidePixels: number;
  /** Ends the capture without calling `onEnded`. Required after `onEnded` too. */
  release(): void;
}

export interface ScreenCaptureOptions {
  /** The highest quality that this capture has to deliver. */
  preset: QualityPreset;
  /** Stops waiting for the picker. It has no effect on a capture that was already returned. */
  abortSignal: AbortSignal;
  /** The system ended the capture: lock screen, status bar or Control Center. */
  onEnded(): void;
}

export interface ScreenCaptureService {
  /** False where the app cannot stop the phone from locking while another app is in front. */
  canPreventAutoLock: boolean;
  /** False where a dismissed picker leaves `startCapture` pending. */
  reportsPickerCancel: boolean;
  /** An invisible view that must be mounted once for `startCapture` to open the picker. */
  PickerHost: ComponentType;
  /**
   * Opens the system picker. Resolves to null when the user cancels or `abortSignal` aborts, and
   * rejects when the capture cannot start. iOS reports no cancel, so there the promise stays
   * pending until it is aborted.
   */
  startCapture(options: ScreenCaptureOptions): Promise<ScreenCapture | null>;
}

export interface VideoViewProps {
  /** A remote track, shown whole inside the view. */
  track: VideoTrack;
  style?: StyleProp<ViewStyle>;
}

export interface QrScannerProps {
  /** Called for every decoded camera frame, so the same `text` repeats. */
  onScan(text: string): void;
  /** The device has no camera, or the camera failed. */
  onError(): void;
  style?: StyleProp<ViewStyle>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface NetworkStatus {
  /** True on any network, with or without internet access. */
  isConnected: boolean;
  /** Such as `wifi`, `cellular` or `none`. */
  type: string;
  ipAddress: string | null;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current status, then on every change. */
  subscribe(listener: (status: NetworkStatus) => void): Unsubscribe;
}

export interface AppStateMonitor {
  /** Calls `listener` when the app enters or leaves the foreground. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface LinkMonitor {
  /** Calls `listener` with the link that launched the app, if any, and with each later one. */
  subscribe(listener: (link: string) => void): Unsubscribe;
}

export interface BackButton {
  /** While subscribed, Android's Back calls the newest `listener` and does nothing else. */
  subscribe(listener: () => void): Unsubscribe;
}

export interface PermissionService {
  /** Prompts if the user has not decided yet. Resolves to whether access is granted. */
  requestCamera(): Promise<boolean>;
  /** Never prompts. */
  checkCamera(): Promise<boolean>;
  /** Raises the system's local network prompt, where there is one, without waiting for it. */
  requestLocalNetwork(): void;
  /** Resolves once the user has decided, whatever the decision. */
  requestNotifications(): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export type NotificationAction = 'pause' | 'resume' | 'stop';

export interface NotificationContent {
  /** The notification's category in the system settings. */
  channelName: string;
  title: string;
  body: string;
  actions: { id: NotificationAction; label: string }[];
}

/** The ongoing "You are broadcasting" notification. */
export interface BroadcastNotification {
  /** Posts the notification or replaces its content. */
  show(content: NotificationContent): void;
  hide(): void;
  subscribe(listener: (action: NotificationAction) => void): Unsubscribe;
}

/** Keeps JavaScript and its timers running in the background. Both calls are idempotent. */
export interface BackgroundTask {
  /** Call it in the foreground, before the picker opens. */
  start(): void;
  stop(): void;
}

export interface ScreenWakeLock {
  setEnabled(isEnabled: boolean): void;
}

/** Everything that the app needs from the device. The entry point passes it to `createApp`. */
export interface DeviceServices {
  /** The server to use until the user chooses one. */
  defaultServerUrl: string | null;
  screenCapture: ScreenCaptureService;
  webRtc: WebRtcService;
  VideoView: ComponentType<VideoViewProps>;
  QrScanner: ComponentType<QrScannerProps>;
  storage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  network: NetworkMonitor;
  appState: AppStateMonitor;
  links: LinkMonitor;
  backButton: BackButton;
  permissions: PermissionService;
  notification: BroadcastNotification;
  backgroundTask: BackgroundTask;
  wakeLock: ScreenWakeLock;
}
