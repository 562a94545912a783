import { generatePDF } from 'react-native-html-to-pdf';

import { pdfRenderer } from '@/services/device/native/pdfRenderer';

import { fileContents } from './support/fakeFileSystem';

jest.mock(
  'react-native-fs',
  () => require('./support/fakeFileSystem').fakeFileSystem,
);
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));

const RENDER_DURATION_MS = 1000;
const filePath = '/tmp/act.pdf';

jest.useFakeTimers();

beforeEach(() => {
  fileContents.set(filePath, '%PDF');
  jest.mocked(generatePDF).mockReset().mockResolvedValue({ filePath });
});

test('returns the output path as a file URI', async () => {
  expect(await pdfRenderer.renderPdf('<p>Act</p>')).toEqual({
    uri: 'file:///tmp/act.pdf',
  });
});

test('requests white A4 pages', async () => {
  await pdfRenderer.renderPdf('<p>Act</p>');

  expect(generatePDF).toHaveBeenCalledWith(
    expect.objectContaining({
      html: '<p>Act</p>',
      width: 595,
      height: 842,
      bgColor: '#FFFFFF',
    }),
  );
});

test('concurrent calls run in sequence', async () => {
  jest
    .mocked(generatePDF)
    .mockImplementationOnce(
      () =>
        new Promise(resolve =>
          setTimeout(() => resolve({ filePath }), RENDER_DURATION_MS),
        ),
    );

  const results = Promise.all([
    pdfRenderer.renderPdf('first'),
    pdfRenderer.renderPdf('second'),
  ]);
  await jest.advanceTimersByTimeAsync(RENDER_DURATION_MS - 1);
  expect(generatePDF).toHaveBeenCalledTimes(1);

  await jest.advanceTimersByTimeAsync(1);
  expect(await results).toHaveLength(2);
});

test('a call that never settles times out and does not block the next', async () => {
  jest.mocked(generatePDF).mockReturnValueOnce(new Promise(() => {}));

  const results = Promise.allSettled([
    pdfRenderer.renderPdf('first'),
    pdfRenderer.renderPdf('second'),
  ]);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(await results).toMatchObject([
    { status: 'rejected' },
    { status: 'fulfilled' },
  ]);
});

test('a library error rejects', async () => {
  jest.mocked(generatePDF).mockRejectedValue(new Error('Layout failed'));

  await expect(pdfRenderer.renderPdf('html')).rejects.toThrow('Layout failed');
});

test('an unwritten output file rejects although iOS resolves', async () => {
  fileContents.delete(filePath);

  await expect(pdfRenderer.renderPdf('html')).rejects.toThrow(
    'File does not exist',
  );
});
