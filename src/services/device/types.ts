import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

/** String storage. `setMany` is atomic; a value must stay below 2 MB. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** One encrypted value. `read` rejects while the keychain is locked. */
export interface TokenStore {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}

/** A file outside the file store, which the system may delete at any time. */
export interface TemporaryFile {
  uri: string;
}

export interface StoredFileInfo {
  name: string;
  modifiedAt: Date;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  onProgress?: (receivedByteCount: number) => void;
}

export interface DownloadResult {
  status: number;
  contentType: string | null;
  /** The response body, for any status. */
  file: TemporaryFile;
}

/** Durable files. Every `path` is relative to the documents directory. */
export interface FileStore {
  /** Moves `source` to `path`, creating directories and replacing any file. */
  moveIn(source: TemporaryFile, path: string): Promise<void>;
  exists(path: string): Promise<boolean>;
  /** Succeeds when the file is already absent. */
  remove(path: string): Promise<void>;
  /** Returns an empty list for an absent directory. */
  list(directoryPath: string): Promise<StoredFileInfo[]>;
  getByteCount(path: string): Promise<number>;
  readBase64(path: string): Promise<string>;
  /** Returns a URI that `Image` can display. */
  getUri(path: string): Promise<string>;
  appendToFormData(
    formData: FormData,
    fieldName: string,
    file: { path: string; name: string; mimeType: string },
  ): Promise<void>;
  /** Rejects on a network error or a stalled transfer, never on a status. */
  download(request: DownloadRequest): Promise<DownloadResult>;
}

export type PhotoSource = 'camera' | 'gallery';

export type PhotoPickResult =
  | { status: 'picked'; files: TemporaryFile[] }
  | { status: 'cancelled' | 'denied' | 'unavailable' };

export interface ImageService {
  /** Requests the permission that `source` needs, then opens the picker. */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PhotoPickResult>;
  /** Returns an upright JPEG without metadata. It never scales up. */
  resizeToJpeg(uri: string, maxEdgePx: number): Promise<TemporaryFile>;
  /** Like `resizeToJpeg`, as a data URI for embedding in HTML. */
  createThumbnailDataUri(uri: string, maxEdgePx: number): Promise<string>;
}

export interface PickedDocument extends TemporaryFile {
  name: string;
  byteCount: number | null;
}

export interface DocumentPicker {
  /** Picks one CSV or XLSX file. Resolves to null on cancellation. */
  pickSpreadsheet(): Promise<PickedDocument | null>;
}

export interface PdfRenderer {
  /** Renders self-contained HTML as A4 pages. */
  renderPdf(html: string): Promise<TemporaryFile>;
}

export interface ShareService {
  /** Shares a file of the file store as `name`. Cancellation resolves. */
  shareFile(file: {
    path: string;
    name: string;
    mimeType: string;
  }): Promise<void>;
}

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface PermissionService {
  getNotificationStatus(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
  /** False where Android may deliver a scheduled notification late. */
  canScheduleExactAlarms(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
}

export interface PushPayload {
  title: string;
  body: string;
  /** The `plantroom://` link that a tap opens. */
  link: string;
}

export interface PushMessage {
  id: string;
  event: 'delivered' | 'pressed';
  payload: PushPayload;
}

export interface PushService {
  /** Asks for the notification permission and prepares delivery. */
  register(): Promise<PermissionStatus>;
  /** A press that precedes the first listener is replayed to it once. */
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
  /** Replaces any pending notification that has the same `id`. */
  scheduleLocal(id: string, date: Date, payload: PushPayload): Promise<void>;
  cancelLocal(id: string): Promise<void>;
  getScheduledIds(): Promise<string[]>;
}

export interface Connectivity {
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface LocaleService {
  /** BCP 47 tags, most preferred first. */
  getLanguageTags(): string[];
  uses24HourClock(): boolean;
}

/** The picker is open for as long as the component is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time' | 'datetime';
  title: string;
  value: Date;
  minimumDate?: Date;
  onConfirm(value: Date): void;
  onDismiss(): void;
}

/** Fills its parent, with dark ink on white. Remount it to clear it. */
export interface SignaturePadProps {
  accessibilityLabel: string;
  /** Receives a PNG data URI after each stroke. */
  onChange(signaturePng: string): void;
}

/** Fills its parent and scrolls through the pages. */
export interface PdfViewProps {
  base64: string;
  accessibilityLabel: string;
  backgroundColor: string;
  onLoad(pageCount: number): void;
  onError(error: Error): void;
}

/** Everything that only a phone provides. The entry point supplies it. */
export interface DeviceServices {
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  files: FileStore;
  images: ImageService;
  documents: DocumentPicker;
  pdf: PdfRenderer;
  share: ShareService;
  permissions: PermissionService;
  push: PushService;
  connectivity: Connectivity;
  locale: LocaleService;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  SignaturePad: ComponentType<SignaturePadProps>;
  PdfView: ComponentType<PdfViewProps>;
}
