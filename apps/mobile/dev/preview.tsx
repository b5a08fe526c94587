import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { createRoot } from 'react-dom/client';
import { AppRegistry } from 'react-native-web';
import { name } from '../app.json';
import { treatMouseAsFinger } from './browser/mouseAsFinger';
import { previewServices } from './browser/previewServices';
import { DevPanel } from './panel/DevPanel';

// Skia looks for CanvasKit as soon as it is imported, so the app is imported after it.
await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
const { registerApp } = await import('../src/app/registerApp');

treatMouseAsFinger();
const services = previewServices(import.meta.env.API_URL);
const runtime = registerApp(services, () => services);
AppRegistry.runApplication(name, { rootTag: document.getElementById('app') });

const panel = window.parent.document.getElementById('panel');
if (panel) createRoot(panel).render(<DevPanel app={{ services, runtime }} />);
