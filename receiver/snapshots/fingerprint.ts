/** A fingerprint is a frame scaled to a square of this many RGBA cells a side. */
export const FINGERPRINT_SIDE = 128;

// Each cell averages about 100 pixels, which keeps codec noise below this difference.
const MAX_NOISE_DIFFERENCE = 20;
const CHANNEL_COUNT = 4;

export type Fingerprint = Uint8ClampedArray;

export function countChangedCells(first: Fingerprint, second: Fingerprint): number {
  const differsAt = (index: number): boolean =>
    Math.abs((first[index] ?? 0) - (second[index] ?? 0)) > MAX_NOISE_DIFFERENCE;

  let changedCount = 0;
  for (let index = 0; index < first.length; index += CHANNEL_COUNT) {
    if (differsAt(index) || differsAt(index + 1) || differsAt(index + 2)) {
      changedCount += 1;
    }
  }
  return changedCount;
}
