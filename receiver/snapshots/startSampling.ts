import { type Sample, SAMPLE_INTERVAL_MS, type SnapshotHistory } from './SnapshotHistory';

/**
 * Adds a sample of `captureFrame` to `history` at each interval, and returns the function that
 * stops this. A worker reads and encodes the pixels, so the main thread only passes a handle.
 */
export function startSampling(
  captureFrame: () => Promise<VideoFrame | null>,
  history: SnapshotHistory,
): () => void {
  const worker = new Worker(new URL('./sample.worker.ts', import.meta.url), { type: 'module' });
  // Null while the worker is idle. Queued frames would exhaust a hardware decoder's buffers.
  let sampledAt: number | null = null;

  worker.addEventListener('message', ({ data: sample }: MessageEvent<Sample | null>) => {
    if (sample && sampledAt !== null) {
      history.addSample(sample, sampledAt);
    }
    sampledAt = null;
  });

  const timer = setInterval(async () => {
    const frame = sampledAt === null ? await captureFrame() : null;
    if (frame) {
      sampledAt = performance.now();
      worker.postMessage(frame, [frame]);
    }
  }, SAMPLE_INTERVAL_MS);

  return () => {
    clearInterval(timer);
    worker.terminate();
  };
}
