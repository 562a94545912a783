import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { limits } from '@/services/api/generated/limits';

import { createErrorResponse } from '../../support/fakeApi';
import { fillField, pressButton } from '../../support/userActions';
import { buildSignedDraft } from './fixtures';
import { getResult, getStoredDrafts, openAct, openJob } from './support';

it('highlights a missing reading instead of closing', async () => {
  await openAct(buildSignedDraft({ signature: null }, { readingText: '' }));

  await pressButton('Close visit');

  expect(
    await screen.findByText('Needed to close the visit'),
  ).toBeOnTheScreen();
});

it('refuses a signer name of spaces', async () => {
  await openAct(buildSignedDraft({ signature: null, signerName: '  ' }));

  await pressButton('Tap to sign');

  expect(await screen.findByText(/Enter the name/)).toBeOnTheScreen();
});

it('refuses to close without a signature', async () => {
  await openAct(buildSignedDraft({ signature: null }));

  await pressButton('Close visit');

  expect(await screen.findByText(/client must sign/)).toBeOnTheScreen();
});

it('refuses an empty pad', async () => {
  await openAct(buildSignedDraft({ signature: null }));
  await pressButton('Tap to sign');
  fireEvent.press(await screen.findByLabelText('Signature pad'));

  await pressButton('Clear');
  await pressButton('Done');

  expect(await screen.findByText('Sign in the box first.')).toBeOnTheScreen();
});

it('sends the previewed PDF without rendering another', async () => {
  const { api, device } = await openAct(buildSignedDraft());
  api.setHandler('POST /visits', () => ({}));
  await pressButton('Generate PDF');
  await screen.findByRole('button', { name: 'Share PDF' });
  await pressButton('Back');

  await pressButton('Close visit');

  await waitFor(() => expect(api.getRequests('POST /visits')).toHaveLength(1));
  expect(device.pdf.renderPdf).toHaveBeenCalledTimes(1);
});

it('never sends an unsigned preview as the act', async () => {
  const { api } = await openAct(buildSignedDraft({ signature: null }));
  await pressButton('Generate PDF');
  await screen.findByRole('button', { name: 'Share PDF' });
  await pressButton('Back');
  await pressButton('Tap to sign');
  fireEvent.press(await screen.findByLabelText('Signature pad'));
  await pressButton('Done');

  await pressButton('Close visit');

  await waitFor(() => expect(api.getRequests('POST /media')).toHaveLength(1));
  expect(api.getRequests('POST /media')[0].body.file).toContain('Signed ');
});

it('keeps the visit open when the PDF cannot be rendered', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { device } = await openAct(buildSignedDraft());
  device.pdf.renderPdf.mockRejectedValueOnce(new Error('timeout'));

  await pressButton('Close visit');

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Close visit' })).toBeEnabled();
});

it('shows a queued visit read-only', async () => {
  const { api } = await openAct(buildSignedDraft());
  api.isOffline = true;
  await pressButton('Close visit');

  await pressButton('View visit');

  expect(await screen.findByText('4266.9 m³')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
});

it('reopens a refused visit for correction', async () => {
  const { api } = await openAct(buildSignedDraft());
  api.setHandler('POST /visits', () =>
    createErrorResponse(422, 'validation_failed'),
  );
  await pressButton('Close visit');
  await screen.findByText('Not sent');

  await pressButton('Correct visit');

  await screen.findByLabelText('Seals intact');
  expect(getResult('Seals intact', 'OK')).toBeChecked();
});

it('renders another PDF for a corrected visit whose PDF was refused', async () => {
  const { api, device } = await openAct(buildSignedDraft());
  api.setHandler('POST /media', () => createErrorResponse(422, 'media_empty'));
  await pressButton('Close visit');
  await pressButton('Correct visit');
  await pressButton('Act');

  await pressButton('Close visit');

  await waitFor(() => expect(device.pdf.renderPdf).toHaveBeenCalledTimes(2));
});

it('keeps the visit open when its PDF exceeds the upload limit', async () => {
  const { api, device } = await openAct(buildSignedDraft());
  device.files.getByteCount.mockResolvedValueOnce(limits.maxUploadBytes + 1);

  await pressButton('Close visit');

  expect(await screen.findByText(/PDF is too large/)).toBeOnTheScreen();
  expect(api.getRequests('POST /media')).toEqual([]);
});

it('truncates a signer name that the input lets past its limit', async () => {
  const { device } = await openAct(buildSignedDraft({ signature: null }));

  await fillField("Signer's name", 'A'.repeat(limits.maxNameLength + 1));

  await waitFor(() =>
    expect(getStoredDrafts(device)[0].signerName).toHaveLength(
      limits.maxNameLength,
    ),
  );
});

it("opens the pad on the return key of the signer's name", async () => {
  await openAct(buildSignedDraft({ signature: null }));

  fireEvent(screen.getByLabelText("Signer's name"), 'submitEditing');

  expect(await screen.findByLabelText('Signature pad')).toBeOnTheScreen();
});

it('asks before Back discards a drawn signature', async () => {
  await openAct(buildSignedDraft({ signature: null }));
  await pressButton('Tap to sign');
  fireEvent.press(await screen.findByLabelText('Signature pad'));

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('says on the job that a signed visit is not closed', async () => {
  await openJob({ draft: buildSignedDraft() });

  expect(await screen.findByText('Signed, not closed')).toBeOnTheScreen();
});

it('continues a signed visit at its act', async () => {
  await openJob({ draft: buildSignedDraft() });

  await pressButton('Continue visit');

  expect(
    await screen.findByRole('button', { name: 'Close visit' }),
  ).toBeOnTheScreen();
});
