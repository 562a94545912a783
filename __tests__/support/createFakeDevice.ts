import type { PushMessage, PushPayload } from '@/services/device/types';
import {
  createFakeDateTimePicker,
  FakePdfView,
  FakeSignaturePad,
} from './fakeComponents';
import {
  createMemoryFileStore,
  createMemoryStorage,
  createMemoryTokenStore,
} from './memoryStores';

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
  /** Set `pickedDate` to the value that the date picker should confirm. */
  const datePicker: { pickedDate: Date | null } = { pickedDate: null };

  return {
    storage: createMemoryStorage(),
    tokenStore: createMemoryTokenStore(),
    files: createMemoryFileStore(),
    images: {
      pickPhotos: jest.fn().mockResolvedValue({
        status: 'picked',
        files: [{ uri: 'picked-photo' }],
      }),
      resizeToJpeg: jest.fn(async (uri: string) => ({ uri })),
      createThumbnailDataUri: jest
        .fn()
        .mockResolvedValue('data:image/jpeg;base64,dGh1bWJuYWls'),
    },
    documents: { pickSpreadsheet: jest.fn().mockResolvedValue(null) },
    pdf: {
      renderPdf: jest.fn(async (html: string) => ({ uri: `%PDF ${html}` })),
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
    datePicker,
  };
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
