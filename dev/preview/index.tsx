import { createRoot } from 'react-dom/client';

import { getElement } from './getElement';
import { PreviewPage } from './panel/PreviewPage';

const PHONE_SIZED_WINDOW = '(max-width: 700px), (max-height: 450px)';
const phoneUrl = `phone.html${location.search}`;

if (matchMedia(PHONE_SIZED_WINDOW).matches) {
  location.replace(phoneUrl);
} else {
  createRoot(getElement('preview')).render(<PreviewPage phoneUrl={phoneUrl} />);
}
