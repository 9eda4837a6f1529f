/** Keeps the screen on. The browser releases the lock whenever the page is hidden. */
export function holdWakeLock(): void {
  function requestWakeLock(): void {
    // `wakeLock` is undefined outside a secure context.
    navigator.wakeLock?.request('screen').catch(() => {
      // Refused while the page is hidden or the battery is low.
    });
  }
  requestWakeLock();
  document.addEventListener('visibilitychange', requestWakeLock);
}
