import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

import { darkPalette } from '../common/theme/palettes';

import './localization/i18n';
import './styles/base.css';
import './styles/controls.css';

/** Renders `page`, with each palette color as a CSS variable of the same name. */
export function renderPage(page: ReactNode): void {
  for (const [name, color] of Object.entries(darkPalette)) {
    document.documentElement.style.setProperty(`--${name}`, color);
  }
  createRoot(document.body.appendChild(document.createElement('div'))).render(page);
}
