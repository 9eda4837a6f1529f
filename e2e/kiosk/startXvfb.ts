import { SCREEN_SIZE, startProgram } from './x11';

/** Points `DISPLAY` at a new virtual screen. Returns the function that removes it. */
export default async function startXvfb(): Promise<() => Promise<void>> {
  const screen = `${SCREEN_SIZE.width}x${SCREEN_SIZE.height}x24`;
  // With -displayfd, Xvfb takes a free display number and prints it once it accepts clients.
  const xvfb = await startProgram('Xvfb', ['-displayfd', '1', '-screen', '0', screen, '-noreset']);
  process.env.DISPLAY = `:${xvfb.getOutput().trim()}`;
  // On a Wayland desktop, Chromium would otherwise open on the real screen and capture it.
  process.env.XDG_SESSION_TYPE = 'x11';
  delete process.env.WAYLAND_DISPLAY;
  // Full screen, raising and minimizing all need a window manager.
  const windowManager = await startProgram('openbox', ['--sm-disable', '--startup', 'echo ready']);
  return async () => {
    await windowManager.stop();
    await xvfb.stop();
  };
}
