// A hidden tab throttles its own timers and has no animation frames. A worker's timers keep running.
let timer: ReturnType<typeof setInterval> | undefined;

self.addEventListener('message', ({ data: intervalMs }: MessageEvent<number>) => {
  clearInterval(timer);
  timer = setInterval(() => self.postMessage(null), intervalMs);
});

export {};
