import { registerRootComponent } from 'expo';
import { registerBackgroundFetch } from './src/adapters/backgroundFetch';
import { DatePicker } from './src/adapters/DatePicker';
import { files } from './src/adapters/files';
import { localNotifications } from './src/adapters/localNotifications';
import { PdfViewer } from './src/adapters/PdfViewer';
import { secureStorage } from './src/adapters/secureStorage';
import { system } from './src/adapters/system';
import { TileMap } from './src/adapters/TileMap';
import { App } from './src/App';
import { createServices } from './src/services/createServices';

const services = createServices({
  adapters: { DatePicker, files, localNotifications, PdfViewer, secureStorage, system, TileMap },
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
});

registerBackgroundFetch(async () => {
  await services.restoreState();
  await services.notificationService.presentMissedEvents();
});

registerRootComponent(() => <App services={services} />);
