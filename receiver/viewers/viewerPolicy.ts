import { MAX_VIEWER_CONNECTIONS } from '../../common/protocol/limits';
import type { Participant } from '../../common/protocol/session';

export const MAX_VIEWER_FRAME_RATE = 15;

export interface ViewerQuality {
  longerSide: number;
  frameRate: number;
}

// Each viewer has an encoder of its own, so every tier encodes at most about 65 megapixels a second.
const TIERS = [
  { maxViewerCount: 2, longerSide: 1920, frameRate: MAX_VIEWER_FRAME_RATE },
  { maxViewerCount: 4, longerSide: 1280, frameRate: MAX_VIEWER_FRAME_RATE },
  { maxViewerCount: 8, longerSide: 1280, frameRate: 8 },
  { maxViewerCount: 16, longerSide: 1024, frameRate: 6 },
];
const LOWEST_QUALITY = { longerSide: 854, frameRate: 4 };

export function getViewerQuality(viewerCount: number): ViewerQuality {
  return TIERS.find(({ maxViewerCount }) => viewerCount <= maxViewerCount) ?? LOWEST_QUALITY;
}

export function canAdmitViewer(
  { deviceId, role }: Participant,
  controllerId: string | null,
  viewerCount: number,
): boolean {
  return viewerCount < MAX_VIEWER_CONNECTIONS || role === 'moderator' || deviceId === controllerId;
}
