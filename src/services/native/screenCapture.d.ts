import type { ScreenCaptureService } from '../DeviceServices';

export const screenCapture: ScreenCaptureService;
