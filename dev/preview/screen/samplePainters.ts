import { darkPalette, lightPalette } from '../../../common/theme/palettes';
import type { Size } from '../simulatorTypes';

type Context = CanvasRenderingContext2D;

const SLIDES = [
  { color: '#0b5fdb', title: 'Evaporation', lines: ['The sun warms the sea', 'Vapor rises'] },
  { color: '#0f7a3d', title: 'Condensation', lines: ['Rising air cools', 'Droplets form clouds'] },
  { color: '#b4480b', title: 'Precipitation', lines: ['Droplets merge', 'Rain or snow falls'] },
] as const;

/** Returns the layout unit: one hundredth of the shorter side of `size`. */
function getUnitPixels({ width, height }: Size): number {
  return Math.min(width, height) / 100;
}

function fillBackground(context: Context, { width, height }: Size, color: string): void {
  context.fillStyle = color;
  context.fillRect(0, 0, width, height);
}

function setTextStyle(context: Context, color: string, fontPixels: number, weight = 400): void {
  context.fillStyle = color;
  context.font = `${weight} ${fontPixels}px sans-serif`;
}

export function paintSlide(context: Context, size: Size, slideIndex: number): void {
  const { color, title, lines } = SLIDES[slideIndex % SLIDES.length] ?? SLIDES[0];
  const unit = getUnitPixels(size);
  const headerHeight = size.height * 0.4;
  fillBackground(context, size, lightPalette.background);
  fillBackground(context, { ...size, height: headerHeight }, color);
  setTextStyle(context, lightPalette.onAccent, 5 * unit);
  context.fillText('The water cycle', 8 * unit, headerHeight - 22 * unit);
  setTextStyle(context, lightPalette.onAccent, 10 * unit, 700);
  context.fillText(title, 8 * unit, headerHeight - 9 * unit);
  setTextStyle(context, lightPalette.text, 6 * unit);
  lines.forEach((line, index) => {
    context.fillText(`• ${line}`, 8 * unit, headerHeight + (16 + 12 * index) * unit);
  });
  setTextStyle(context, lightPalette.textMuted, 4 * unit);
  context.fillText('Tap for the next slide', 8 * unit, size.height - 8 * unit);
}

export function paintList(context: Context, size: Size, scrollOffsetPixels: number): void {
  const unit = getUnitPixels(size);
  const rowHeight = Math.round(18 * unit);
  const firstRowIndex = Math.floor(scrollOffsetPixels / rowHeight);
  const lastRowIndex = Math.floor((scrollOffsetPixels + size.height) / rowHeight);
  fillBackground(context, size, lightPalette.background);
  for (let rowIndex = firstRowIndex; rowIndex <= lastRowIndex; rowIndex++) {
    const top = rowIndex * rowHeight - scrollOffsetPixels;
    const product = `${((rowIndex * 37) % 89) + 11} × ${((rowIndex * 53) % 83) + 12}`;
    setTextStyle(context, lightPalette.text, 4.5 * unit, 700);
    context.fillText(`Exercise ${rowIndex + 1}`, 6 * unit, top + 7.5 * unit);
    setTextStyle(context, lightPalette.textMuted, 3.8 * unit);
    context.fillText(`Estimate ${product}, then work it out.`, 6 * unit, top + 13.5 * unit);
    context.fillStyle = lightPalette.border;
    context.fillRect(6 * unit, top + rowHeight - 2, size.width, 2);
  }
}

export function paintSwitcher(context: Context, size: Size): void {
  const unit = getUnitPixels(size);
  const cardWidth = size.width * 0.28;
  const cardTop = size.height * 0.35;
  fillBackground(context, size, darkPalette.border);
  setTextStyle(context, darkPalette.text, 4 * unit, 700);
  ['Slides', 'List', 'Chalkbeam'].forEach((name, index) => {
    const left = size.width * (0.04 + 0.32 * index);
    context.fillText(name, left, cardTop - 3 * unit);
    context.beginPath();
    context.roundRect(left, cardTop, cardWidth, size.height * 0.3, 3 * unit);
    context.fill();
  });
}

/** Stands for the app's own screens, which a real capture would show. */
export function paintChalkbeam(context: Context, size: Size): void {
  const unit = getUnitPixels(size);
  fillBackground(context, size, lightPalette.accentSurface);
  context.textAlign = 'center';
  setTextStyle(context, lightPalette.accent, 12 * unit, 700);
  context.fillText('Chalkbeam', size.width / 2, size.height / 2);
  setTextStyle(context, lightPalette.textMuted, 4.5 * unit);
  context.fillText(
    'Open Slides or List in the panel.',
    size.width / 2,
    size.height / 2 + 10 * unit,
  );
}
