import '@expo/metro-runtime';
import { App } from '@chairwell/mobile/src/App';
import { createServices } from '@chairwell/mobile/src/services/createServices';
import { registerRootComponent } from 'expo';
import { DatePicker } from './adapters/DatePicker';
import { files } from './adapters/files';
import { localNotifications } from './adapters/localNotifications';
import { PdfViewer } from './adapters/PdfViewer';
import { secureStorage } from './adapters/secureStorage';
import { system } from './adapters/system';
import { TileMap } from './adapters/TileMap';
import './preview.css';

const services = createServices({
  adapters: { DatePicker, files, localNotifications, PdfViewer, secureStorage, system, TileMap },
  // Browser tests set the global, because their backend's port is not known when the bundle is built.
  apiUrl: globalThis.CHAIRWELL_API_URL ?? process.env.EXPO_PUBLIC_API_URL,
});

registerRootComponent(() => <App services={services} />);
