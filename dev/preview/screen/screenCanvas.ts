import { getDeviceState, updateDeviceState } from '../device/deviceState';
import { Emitter } from '../device/Emitter';
import type { ScreenPainter, Size } from '../simulatorTypes';

import { getCanvasContext } from './getCanvasContext';
import { paintChalkbeam } from './samplePainters';

/** The pixels that a capture sees. A page cannot capture its own DOM, so they are drawn. */
export const screenCanvas = document.createElement('canvas');

const context = getCanvasContext(screenCanvas);
const changes = new Emitter();
let currentPainter: ScreenPainter = paintChalkbeam;
let animationTimer: number | undefined;

export const subscribeToScreen = changes.subscribe;

function repaintScreen(): void {
  context.save();
  currentPainter(context, getDeviceState().screenSize);
  context.restore();
  changes.emit();
}

export function drawScreen(painter: ScreenPainter): void {
  window.clearInterval(animationTimer);
  currentPainter = painter;
  repaintScreen();
}

/** Calls `painter` every `intervalMs`, until other content replaces it. */
export function animateScreen(painter: ScreenPainter, intervalMs: number): void {
  drawScreen(painter);
  animationTimer = window.setInterval(repaintScreen, intervalMs);
}

export function setScreenSize(screenSize: Size): void {
  screenCanvas.width = screenSize.width;
  screenCanvas.height = screenSize.height;
  updateDeviceState({ screenSize });
  repaintScreen();
}

export function rotateScreen(): void {
  setScreenSize({ width: screenCanvas.height, height: screenCanvas.width });
}

setScreenSize(getDeviceState().screenSize);
