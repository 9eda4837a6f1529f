/** From lowest to highest. */
export const QUALITIES = ['low', 'medium', 'high'] as const;
export type Quality = (typeof QUALITIES)[number];

export interface QualityPreset {
  /** Upper limit of the video's shorter side. Video is never scaled up. */
  shorterSidePixels: number;
  framesPerSecond: number;
  maxBitsPerSecond: number;
}

export const QUALITY_PRESETS: Record<Quality, QualityPreset> = {
  low: { shorterSidePixels: 720, framesPerSecond: 15, maxBitsPerSecond: 3_000_000 },
  medium: { shorterSidePixels: 1080, framesPerSecond: 24, maxBitsPerSecond: 8_000_000 },
  high: { shorterSidePixels: 1080, framesPerSecond: 30, maxBitsPerSecond: 12_000_000 },
};
