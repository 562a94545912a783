import { fireEvent, screen } from '@testing-library/react-native';

import { PdfPreview } from '@/features/media';

import { createErrorResponse } from '../../support/fakeApi';
import { CORRUPT_PDF_CONTENT } from '../../support/fakeComponents';
import { renderInWorkspace } from '../../support/renderInWorkspace';

function createPdfResponse(content: string) {
  return new Response(content, {
    headers: { 'Content-Type': 'application/pdf' },
  });
}

function renderPreview(handler) {
  return renderInWorkspace(
    () => <PdfPreview remoteKey="act.pdf" label="Act 1042" />,
    {
      prepare: ({ api }) => api.setHandler('GET /media/*', handler),
    },
  );
}

it('loads the PDF on a retry after a failed download', async () => {
  const { api } = await renderPreview(() =>
    createErrorResponse(404, 'not_found'),
  );
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  api.setHandler('GET /media/*', () => createPdfResponse('%PDF'));

  fireEvent.press(retryButton);

  expect(await screen.findByLabelText('Act 1042')).toBeOnTheScreen();
});

it('says that a corrupt PDF cannot be displayed', async () => {
  await renderPreview(() => createPdfResponse(CORRUPT_PDF_CONTENT));

  expect(await screen.findByText(/may be damaged/)).toBeOnTheScreen();
});
