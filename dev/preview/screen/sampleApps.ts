import { updateDeviceState } from '../device/deviceState';
import type { PhoneApp } from '../simulatorTypes';

import { paintChalkbeam, paintList, paintSlide, paintSwitcher } from './samplePainters';
import { animateScreen, drawScreen } from './screenCanvas';

const SCROLL_INTERVAL_MS = 1000 / 30;
const SCROLL_STEP_PIXELS = 8;

let currentSlideIndex = 0;

function startScrollingList(): void {
  let frameIndex = 0;
  animateScreen(
    (context, size) => paintList(context, size, SCROLL_STEP_PIXELS * frameIndex++),
    SCROLL_INTERVAL_MS,
  );
}

const APP_RENDERERS: Record<PhoneApp, () => void> = {
  chalkbeam: () => drawScreen(paintChalkbeam),
  slides: () => drawScreen((context, size) => paintSlide(context, size, currentSlideIndex)),
  list: startScrollingList,
  switcher: () => drawScreen(paintSwitcher),
};

export function openApp(foregroundApp: PhoneApp): void {
  APP_RENDERERS[foregroundApp]();
  updateDeviceState({ foregroundApp });
}

export function showSlide(slideIndex: number): void {
  currentSlideIndex = slideIndex;
  openApp('slides');
}

export function showNextSlide(): void {
  showSlide(currentSlideIndex + 1);
}
