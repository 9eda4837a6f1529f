// A hidden tab throttles its own timers and has no animation frames. A worker's timers keep running.
self.addEventListener('message', ({ data: delayMs }: MessageEvent<number>) => {
  setTimeout(() => self.postMessage(null), delayMs);
});
