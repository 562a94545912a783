import { documentPicker } from '@/services/device/native/documentPicker';

const mockPick = jest.fn();
const mockKeepLocalCopy = jest.fn();

// The library's JavaScript runs unmocked above its native module.
jest.mock(
  '../../../../node_modules/@react-native-documents/picker/lib/module/spec/NativeDocumentPicker',
  () => ({
    NativeDocumentPicker: {
      pick: (options: unknown) => mockPick(options),
      keepLocalCopy: (options: unknown) => mockKeepLocalCopy(options),
    },
  }),
);

const sourceUri = 'content://downloads/17';
const localUri = 'file:///caches/1/spreadsheet';

function createNativeError(code: string) {
  return Object.assign(new Error(code), { code });
}

beforeEach(() => {
  mockPick.mockResolvedValue([
    { uri: sourceUri, name: 'buildings.csv', size: 512, type: 'text/csv' },
  ]);
  mockKeepLocalCopy.mockResolvedValue([
    { status: 'success', sourceUri, localUri },
  ]);
});

test('returns a local copy with the original name and size', async () => {
  expect(await documentPicker.pickSpreadsheet()).toEqual({
    uri: localUri,
    name: 'buildings.csv',
    byteCount: 512,
  });
});

test('offers only CSV and XLSX files', async () => {
  await documentPicker.pickSpreadsheet();

  expect(mockPick.mock.lastCall[0].type).toEqual([
    'public.comma-separated-values-text',
    'org.openxmlformats.spreadsheetml.sheet',
  ]);
});

test('cancellation resolves to null', async () => {
  mockPick.mockRejectedValue(createNativeError('OPERATION_CANCELED'));

  expect(await documentPicker.pickSpreadsheet()).toBeNull();
});

test('any other picker error rejects', async () => {
  mockPick.mockRejectedValue(createNativeError('UNABLE_TO_OPEN_FILE_TYPE'));

  await expect(documentPicker.pickSpreadsheet()).rejects.toThrow(
    'UNABLE_TO_OPEN_FILE_TYPE',
  );
});

test('a failed copy rejects although the library resolves', async () => {
  mockKeepLocalCopy.mockResolvedValue([
    { status: 'error', sourceUri, copyError: 'Permission Denial' },
  ]);

  await expect(documentPicker.pickSpreadsheet()).rejects.toThrow(
    'Permission Denial',
  );
});
