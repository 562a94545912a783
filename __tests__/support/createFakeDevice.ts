import type {
  DeviceServices,
  PushMessage,
  PushPayload,
} from '@/services/device/types';
import {
  createFakeDateTimePicker,
  FakePdfView,
  FakeSignaturePad,
} from './fakeComponents';
import { FakeFileStore } from './FakeFileStore';

function createFakeStorage() {
  const entries = new Map<string, string>();
  return {
    entries,
    getAllKeys: async () => [...entries.keys()],
    getMany: async (keys: string[]) =>
      Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null])),
    setMany: async (values: Record<string, string>) =>
      Object.entries(values).forEach(([key, value]) => entries.set(key, value)),
    removeMany: async (keys: string[]) =>
      keys.forEach(key => entries.delete(key)),
  };
}

function createFakeTokenStore() {
  let storedValue: string | null = null;
  return {
    read: async () => storedValue,
    async write(value: string) {
      storedValue = value;
    },
    async clear() {
      storedValue = null;
    },
  };
}

function createFakeConnectivity() {
  const listeners = new Set<(isConnected: boolean) => void>();
  const connectivity = {
    isConnected: true,
    setConnected(isConnected: boolean) {
      connectivity.isConnected = isConnected;
      listeners.forEach(listener => listener(isConnected));
    },
    subscribe(listener: (isConnected: boolean) => void) {
      listeners.add(listener);
      listener(connectivity.isConnected);
      return () => listeners.delete(listener);
    },
  };
  return connectivity;
}

function createFakePush() {
  const listeners = new Set<(message: PushMessage) => void>();
  const reminders = new Map<string, { date: Date; payload: PushPayload }>();
  return {
    reminders,
    emitMessage: (message: PushMessage) =>
      listeners.forEach(listener => listener(message)),
    register: jest.fn().mockResolvedValue('granted'),
    onMessage(listener: (message: PushMessage) => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async scheduleLocal(id: string, date: Date, payload: PushPayload) {
      reminders.set(id, { date, payload });
    },
    async cancelLocal(id: string) {
      reminders.delete(id);
    },
    getScheduledIds: async () => [...reminders.keys()],
  };
}

/** In-memory DeviceServices. Members without state are Jest mock functions. */
export function createFakeDevice() {
  const files = new FakeFileStore();
  /** Set `pickedDate` to the value that the date picker should confirm. */
  const datePicker: { pickedDate: Date | null } = { pickedDate: null };

  const services = {
    storage: createFakeStorage(),
    tokenStore: createFakeTokenStore(),
    files,
    images: {
      pickPhotos: jest
        .fn()
        .mockResolvedValue({
          status: 'picked',
          files: [files.createTemporaryFile('photo')],
        }),
      resizeToJpeg: jest.fn(async (uri: string) => ({ uri })),
      createThumbnailDataUri: jest
        .fn()
        .mockResolvedValue('data:image/jpeg;base64,dGh1bWJuYWls'),
    },
    documents: { pickSpreadsheet: jest.fn().mockResolvedValue(null) },
    pdf: {
      renderPdf: jest.fn(async (html: string) =>
        files.createTemporaryFile(`%PDF ${html}`),
      ),
    },
    share: { shareFile: jest.fn().mockResolvedValue(undefined) },
    permissions: {
      getNotificationStatus: jest.fn().mockResolvedValue('granted'),
      openSettings: jest.fn().mockResolvedValue(undefined),
      canScheduleExactAlarms: jest.fn().mockResolvedValue(true),
      openExactAlarmSettings: jest.fn().mockResolvedValue(undefined),
    },
    push: createFakePush(),
    connectivity: createFakeConnectivity(),
    locale: {
      getLanguageTags: jest.fn(() => ['en-GB']),
      uses24HourClock: jest.fn(() => true),
    },
    DateTimePicker: createFakeDateTimePicker(() => datePicker.pickedDate),
    SignaturePad: FakeSignaturePad,
    PdfView: FakePdfView,
  } satisfies DeviceServices;

  return { ...services, datePicker };
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
