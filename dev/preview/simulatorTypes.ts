import type {
  NotificationAction,
  NotificationContent,
  Unsubscribe,
} from '../../src/services/DeviceServices';
import type { VideoCodec } from '../../src/services/webRtcTypes';

export interface Size {
  width: number;
  height: number;
}

/** Draws the whole screen. It is called again after a rotation. */
export type ScreenPainter = (context: CanvasRenderingContext2D, size: Size) => void;

export type PhonePlatform = 'android' | 'ios';
export type PhoneApp = 'chalkbeam' | 'slides' | 'list' | 'switcher';
export type PermissionName = 'camera' | 'notifications';
export type PermissionStatus = 'undecided' | 'granted' | 'denied';

/** `airplane` and `unreachable` both cut all traffic. Only `airplane` is reported to the app. */
export type NetworkMode = 'online' | 'airplane' | 'unreachable';

export type CameraSource =
  { type: 'blank' } | { type: 'image'; url: string } | { type: 'webcam' } | { type: 'missing' };

/** The query parameters of the preview's pages. */
export interface LaunchOptions {
  /** The app's default server. An empty string stands for a build without one. */
  server?: string;
  platform?: PhonePlatform;
  camera?: PermissionStatus;
  network?: NetworkMode;
  /** The link that launches the app. */
  link?: string;
  /** Separates the storage of several phones in one browser profile. */
  profile?: string;
}

export interface DeviceState {
  platform: PhonePlatform;
  codecOrder: readonly VideoCodec[];
  foregroundApp: PhoneApp;
  /** In physical pixels, in the current orientation. */
  screenSize: Size;
  network: NetworkMode;
  ipAddress: string;
  cameraSource: CameraSource;
  permissions: Record<PermissionName, PermissionStatus>;
  hasRequestedLocalNetwork: boolean;
  notification: NotificationContent | null;
  isBackgroundTaskRunning: boolean;
  isWakeLockEnabled: boolean;
  /** Captures that the app has not released, including those that the system stopped. */
  captureCount: number;
  /** Peer connections that the app has not closed, including those that an outage cut. */
  peerConnectionCount: number;
}

/** Operates the simulated phone. The panel, the browser tests and the benchmark all use it. */
export interface PhoneSimulator {
  getState(): DeviceState;
  subscribe(listener: () => void): Unsubscribe;
  /** Brings `app` to the foreground and onto the captured screen. */
  openApp(app: PhoneApp): void;
  /** Opens the slides at `slideIndex`, which wraps around. */
  showSlide(slideIndex: number): void;
  /** Replaces the captured pixels and emits a frame. The foreground app stays as it is. */
  drawScreen(painter: ScreenPainter): void;
  /** The painters of the sample apps, to combine with other drawing in `drawScreen`. */
  painters: {
    paintSlide(context: CanvasRenderingContext2D, size: Size, slideIndex: number): void;
    paintList(context: CanvasRenderingContext2D, size: Size, scrollOffsetPixels: number): void;
  };
  /** Returns the captured screen as a PNG data URL. */
  getScreenImage(): string;
  /** Call it before a capture starts: a capture's scale is fixed. */
  setScreenSize(size: Size): void;
  rotateScreen(): void;
  /** Ends the capture from outside the app, as the lock screen and the status bar do. */
  stopCapture(): void;
  setCodecOrder(codecOrder: readonly VideoCodec[]): void;
  /** The browser's own objects behind `peerConnectionCount`, for reading stats. */
  getPeerConnections(): RTCPeerConnection[];
  setNetwork(network: NetworkMode): void;
  /** Reports a new address to the app. It cuts no connection. */
  setIpAddress(ipAddress: string): void;
  setCameraSource(cameraSource: CameraSource): void;
  setPermission(name: PermissionName, status: PermissionStatus): void;
  openLink(link: string): void;
  /** Android's Back button. */
  pressBack(): void;
  /** Throws when the notification does not offer `action`. */
  pressNotificationAction(action: NotificationAction): void;
}

declare global {
  interface Window {
    phoneSimulator: PhoneSimulator;
  }
}
