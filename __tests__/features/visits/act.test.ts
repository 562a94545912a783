import { buildActHtml } from '@/features/visits/utils/buildActHtml';
import {
  buildCloseWrite,
  findCloseBlocker,
} from '@/features/visits/utils/closing';

import { COMPANY } from '../../support/factories';
import { buildRejectedVisit, buildSignedDraft, job } from './fixtures';

function renderAct(draft, thumbnails = []) {
  return buildActHtml({ draft, thumbnails, now: new Date() });
}

describe('findCloseBlocker', () => {
  it.each([
    [{}, { readingText: '' }, { kind: 'answer', answerIndex: 1 }],
    [{ signerName: '   ' }, {}, { kind: 'signerName' }],
    [{ signature: null }, {}, { kind: 'signature' }],
    [{}, {}, null],
  ])('for draft %j and reading %j returns %j', (draft, reading, expected) => {
    expect(findCloseBlocker(buildSignedDraft(draft, reading))).toEqual(
      expected,
    );
  });
});

describe('buildCloseWrite', () => {
  it('sends the time of signing as the closing time', () => {
    const draft = buildSignedDraft({ pdfRemoteKey: 'act.pdf' });

    expect(buildCloseWrite(draft).request.body.closedAt).toBe(
      draft.signature.signedAt,
    );
  });

  it("uploads photos before the PDF, and skips a rework's old photos", () => {
    const reworkVisit = buildRejectedVisit();
    const draft = buildSignedDraft({
      job: { ...job, reworkVisit },
      photos: [...reworkVisit.photos, { remoteKey: 'new.jpg' }],
      pdfRemoteKey: 'act.pdf',
    });

    expect(buildCloseWrite(draft)).toMatchObject({
      mediaKeys: ['rework.jpg', 'new.jpg', 'act.pdf'],
      uploadedMediaKeys: ['rework.jpg'],
    });
  });
});

describe('buildActHtml', () => {
  it('numbers the act from the job and the visit', () => {
    expect(renderAct(buildSignedDraft({ id: '7f3a0000' }))).toContain(
      'No. 1042-7F3A · 10 March 2027',
    );
  });

  it("prints times in the company's time zone", () => {
    const company = { ...COMPANY, timeZone: 'America/New_York' };

    expect(renderAct(buildSignedDraft({ company }))).toContain('03:34–04:20');
  });

  it('prints both dates of a visit that crosses midnight', () => {
    const draft = buildSignedDraft({ startedAt: '2027-03-09T21:30:00Z' });

    expect(renderAct(draft)).toContain(
      '9 March 2027, 23:30 – 10 March 2027, 11:20',
    );
  });

  it('escapes every text that a user typed', () => {
    const text = '<i>"A" & B</i>';
    const draft = buildSignedDraft(
      {
        workSummary: text,
        clientRemarks: text,
        signerName: text,
        technicianName: text,
        materials: [{ name: text, quantity: '1', unit: text }],
      },
      { comment: text, equipmentLabel: text, text, unit: text },
    );

    const html = renderAct(draft);

    expect(html).not.toContain('<i>');
    expect(html).toContain('&lt;i&gt;&quot;A&quot; &amp; B&lt;/i&gt;');
  });

  it('prints a reading with its unit and result', () => {
    expect(renderAct(buildSignedDraft())).toContain('4266.9 m³ · OK');
  });

  it('leaves out the reading of an N/A item', () => {
    expect(renderAct(buildSignedDraft({}, { result: 'na' }))).not.toContain(
      '4266',
    );
  });

  it('marks an unsigned act as a preview', () => {
    expect(renderAct(buildSignedDraft({ signature: null }))).toContain(
      'Preview, not signed',
    );
  });

  it('prints a note for a photo that is not on the phone', () => {
    expect(renderAct(buildSignedDraft(), [null])).toContain(
      'Photo attached to the visit',
    );
  });
});
