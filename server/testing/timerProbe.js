// Preloaded into the server process. Answers any IPC message with the number of active timers.
process.on('message', () => {
  process.send(process.getActiveResourcesInfo().filter(type => type === 'Timeout').length);
});
process.on('disconnect', () => process.exit(1));
