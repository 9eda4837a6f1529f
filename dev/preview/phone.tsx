import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { createRoot } from 'react-dom/client';

import { phoneSimulator } from './device/phoneSimulator';
import { SystemOverlay } from './device/SystemOverlay';
import { getElement } from './getElement';
import { browserServices } from './standIns/browserServices';
import { PhoneWebSocket } from './standIns/PhoneWebSocket';

window.phoneSimulator = phoneSimulator;
createRoot(getElement('system')).render(<SystemOverlay />);

// Socket.IO reads `WebSocket` and Skia reads `CanvasKit` on import, so the app is imported last.
window.WebSocket = PhoneWebSocket;
await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
const { createApp } = await import('../../App');

const App = createApp(browserServices);
createRoot(getElement('app')).render(<App />);
