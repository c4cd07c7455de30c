import { DatePicker } from './adapters/DatePicker';
import { createFiles } from './adapters/files';
import { createLocalNotifications } from './adapters/localNotifications';
import { PdfViewer } from './adapters/PdfViewer';
import { createSecureStorage } from './adapters/secureStorage';
import { createSystem } from './adapters/system';
import { TileMap } from './adapters/TileMap';

/** Returns the adapters of one simulated phone. */
export function createTestAdapters() {
  return {
    DatePicker,
    PdfViewer,
    TileMap,
    files: createFiles(),
    localNotifications: createLocalNotifications(),
    secureStorage: createSecureStorage(),
    system: createSystem(),
  };
}
