import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';

import type { Rectangle } from '../../common/annotation/coordinates';
import type { Point } from '../../common/protocol/strokes';

export const SCREEN_SIZE = { width: 1280, height: 720 };

export const X11_BUTTONS = { left: 1, wheelDown: 5 };

const BUTTON_EVENT_PATTERN = /(ButtonPress|ButtonRelease).*?root:\((\d+),(\d+)\).*?button (\d+)/gs;

interface Program {
  /** Standard output so far. */
  getOutput(): string;
  stop(): Promise<void>;
}

/** `x` and `y` are in screen pixels. */
interface ButtonEvent extends Point {
  type: string | undefined;
  button: number;
}

export interface EventWindow {
  title: string;
  getButtonEvents(): ButtonEvent[];
  close(): Promise<void>;
}

/** Runs `command`, and waits for its first output. */
export async function startProgram(command: string, commandArguments: string[]): Promise<Program> {
  const child = spawn(command, commandArguments, { stdio: ['ignore', 'pipe', 'inherit'] });
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  const exit = once(child, 'close');
  await Promise.race([once(child.stdout, 'data'), exit]);
  if (output === '') {
    throw new Error(`${command} exited with code ${child.exitCode} before it was ready`);
  }
  return {
    getOutput: () => output,
    async stop() {
      child.kill();
      await exit;
    },
  };
}

/** Opens xev, a white window that reports the input that it receives. */
export async function openEventWindow({ x, y, width, height }: Rectangle): Promise<EventWindow> {
  const title = 'Other program';
  const geometry = `${width}x${height}+${x}+${y}`;
  const xev = await startProgram('xev', ['-name', title, '-geometry', geometry]);
  return {
    title,
    getButtonEvents: () =>
      [...xev.getOutput().matchAll(BUTTON_EVENT_PATTERN)].map(([, type, rootX, rootY, button]) => ({
        type,
        button: Number(button),
        x: Number(rootX),
        y: Number(rootY),
      })),
    close: xev.stop,
  };
}

function runXdotool(...commands: string[]): string {
  return spawnSync('xdotool', commands, { encoding: 'utf8' }).stdout.trim();
}

/** Returns an empty string while no window is active. */
export function readActiveWindowTitle(): string {
  return runXdotool('getactivewindow', 'getwindowname');
}

export function readPointerPosition(): Point {
  const [x, y] = runXdotool('getmouselocation').match(/\d+/g) ?? [];
  return { x: Number(x), y: Number(y) };
}
