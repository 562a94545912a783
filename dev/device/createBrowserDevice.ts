import { createStore } from 'idb-keyval';
import type {
  DeviceServices,
  DocumentPicker,
  LocaleService,
  PermissionService,
  PushService,
} from '@/services/device/types';
import { changeSetting, isSettingOn } from '../phoneSettings';
import { createTemporaryFile } from './blobs';
import { chooseFiles } from './chooseFiles';
import { connectivity } from './connectivity';
import { DateTimePicker } from './DateTimePicker';
import { createFileStore } from './fileStore';
import { images } from './images';
import { PdfView } from './PdfView';
import { SignaturePad } from './SignaturePad';
import { createKeyValueStorage, createTokenStore } from './storage';

const documents: DocumentPicker = {
  async pickSpreadsheet() {
    const [file] = await chooseFiles({ accept: '.csv,.xlsx', multiple: false });
    return file
      ? { ...createTemporaryFile(file), name: file.name, byteCount: file.size }
      : null;
  },
};

const permissions: PermissionService = {
  getNotificationStatus: async () =>
    isSettingOn('notificationsDenied') ? 'denied' : 'granted',
  /** Acts as a user who allows everything in Settings. */
  async openSettings() {
    changeSetting('cameraDenied', false);
    changeSetting('galleryDenied', false);
    changeSetting('notificationsDenied', false);
  },
  canScheduleExactAlarms: async () => true,
  openExactAlarmSettings: async () => {},
};

const locale: LocaleService = {
  getLanguageTags: () => [...navigator.languages],
  uses24HourClock: () =>
    !new Intl.DateTimeFormat(navigator.language, {
      hour: 'numeric',
    }).resolvedOptions().hour12,
};

interface BrowserDeviceOptions {
  /** Devices with different names share no stored data. */
  phoneName: string;
  push: PushService;
}

export function createBrowserDevice({
  phoneName,
  push,
}: BrowserDeviceOptions): DeviceServices {
  const openStore = (name: string) =>
    createStore(`plantroom/${phoneName}/${name}`, name);
  const files = createFileStore(openStore('files'));

  return {
    storage: createKeyValueStorage(openStore('storage')),
    tokenStore: createTokenStore(openStore('keychain')),
    files,
    images,
    documents,
    pdf: {
      // The import defers evaluating two large libraries until they are needed.
      renderPdf: async html => (await import('./renderPdf')).renderPdf(html),
    },
    share: {
      async shareFile({ path, name }) {
        const link = document.createElement('a');
        link.href = await files.getUri(path);
        link.download = name;
        link.click();
      },
    },
    permissions,
    push,
    connectivity,
    locale,
    DateTimePicker,
    SignaturePad,
    PdfView,
  };
}
