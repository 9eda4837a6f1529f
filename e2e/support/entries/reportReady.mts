/** Tells the parent process that this one is ready, and exits when the parent does. */
export function reportReady(): void {
  process.once('disconnect', () => process.exit());
  process.send?.('ready');
}
