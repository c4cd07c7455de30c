import { DatePicker } from './adapters/DatePicker';
import { createFiles } from './adapters/files';
import { createLocalNotifications } from './adapters/localNotifications';
import { PdfViewer } from './adapters/PdfViewer';
import { createSystem } from './adapters/system';
import { TileMap } from './adapters/TileMap';

function createSecureStorage() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async (key) => values.delete(key),
  };
}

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
