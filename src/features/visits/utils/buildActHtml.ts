import type { TFunction } from 'i18next';

import type { VisitDraft } from '@/services/drafts/types';
import {
  createDocumentFormat,
  type DocumentFormat,
} from '@/shared/documents/format';
import { type Html, markup } from '@/shared/documents/html';
import { renderDocument, renderFact } from '@/shared/documents/layout';
import { getEquipmentName } from '@/shared/utils/equipmentName';
import { joinDetails } from '@/shared/utils/text';

import { type Answer, getShownReading, groupAnswers } from './checklist';
import { getActNumber, toAnswer } from './closing';

const PHOTOS_PER_ROW = 4;

function formatDateTime(instant: string, format: DocumentFormat): string {
  return `${format.formatDate(instant)}, ${format.formatTime(instant)}`;
}

function formatPeriod(
  start: string,
  end: string,
  format: DocumentFormat,
): string {
  return format.formatDate(start) === format.formatDate(end)
    ? `${format.formatTime(start)}–${format.formatTime(end)}`
    : `${formatDateTime(start, format)} – ${formatDateTime(end, format)}`;
}

function renderTextSection(title: string, text: string): Html | false {
  return (
    text.trim() !== '' &&
    markup`<h2>${title}</h2><p class="text">${text.trim()}</p>`
  );
}

/** Every row names its equipment, because any row may start a page. */
function renderEquipment(
  answer: Answer,
  isFirstOfGroup: boolean,
  t: TFunction,
): Html {
  const name = getEquipmentName(answer, t);
  const serial = answer.equipmentSerial;
  if (!isFirstOfGroup) {
    return markup`<p class="muted">${name}</p>`;
  }
  return markup`<p><b>${name}</b></p>
    ${serial !== null && markup`<p class="serial muted">${t('visits.serial', { serial })}</p>`}`;
}

function renderAnswerRow(
  answer: Answer,
  isFirstOfGroup: boolean,
  { t, formatDecimal }: DocumentFormat,
): Html {
  const reading = getShownReading(answer);
  const value = joinDetails(
    reading !== null && formatDecimal(reading, answer.unit),
    t(`visits.results.${answer.result}`),
  );
  return markup`<tr>
    <td>${renderEquipment(answer, isFirstOfGroup, t)}</td>
    <td><p>${answer.text}</p><p class="comment text">${answer.comment}</p></td>
    <td class="value ${answer.result}">${value}</td>
  </tr>`;
}

function renderChecklist(answers: Answer[], format: DocumentFormat): Html {
  const { t } = format;
  const rows = groupAnswers(answers).map(group =>
    group.answers.map((answer, index) =>
      renderAnswerRow(answer, index === 0, format),
    ),
  );
  return markup`<h2>${t('visits.steps.Checklist')}</h2>
    <table>
      <thead><tr>
        <th class="equipment">${t('visits.document.equipment')}</th>
        <th>${t('visits.document.check')}</th>
        <th class="value">${t('visits.document.result')}</th>
      </tr></thead>
      <tbody>${rows}</tbody>
    </table>`;
}

function renderMaterials(
  { materials }: VisitDraft,
  { t, formatDecimal }: DocumentFormat,
): Html {
  const rows = materials.map(
    ({ name, quantity, unit }) =>
      markup`<tr><td>${name}</td><td class="value">${formatDecimal(quantity, unit)}</td></tr>`,
  );
  return markup`<h2>${t('visits.materials.title')}</h2>
    <table>
      <thead><tr>
        <th>${t('visits.materials.name')}</th>
        <th class="value">${t('visits.materials.quantity')}</th>
      </tr></thead>
      <tbody>${rows}</tbody>
    </table>`;
}

function renderPhotos(thumbnails: (string | null)[], t: TFunction): Html {
  const tiles = thumbnails.map(dataUri =>
    dataUri
      ? markup`<img class="photo" alt="" src="${dataUri}">`
      : markup`<p class="photo muted">${t('visits.document.photoAttached')}</p>`,
  );
  const rows: Html[] = [];
  for (let index = 0; index < tiles.length; index += PHOTOS_PER_ROW) {
    const rowTiles = tiles.slice(index, index + PHOTOS_PER_ROW);
    rows.push(markup`<div class="photos">${rowTiles}</div>`);
  }
  return markup`<h2>${t('visits.photos.title')}</h2>${rows}`;
}

/** It names the act, because it may stand alone on the last page. */
function renderSignature(draft: VisitDraft, format: DocumentFormat): Html {
  const { signature, signerName } = draft;
  const { t } = format;
  const name = signerName.trim();
  const title = t('acts.documentTitle', { number: getActNumber(draft) });
  const status = signature
    ? t('visits.document.signedAt', {
        time: formatDateTime(signature.signedAt, format),
      })
    : t('visits.document.unsigned');
  return markup`<div class="signature">
    <p>${t('visits.act.confirmation')}</p>
    <div class="ink">${signature && markup`<img alt="" src="${signature.png}">`}</div>
    <p><b>${name && t('visits.document.signer', { name })}</b></p>
    <p class="muted">${joinDetails(status, title)}</p>
  </div>`;
}

export interface ActContent {
  /** Its checklist must be complete. */
  draft: VisitDraft;
  /** A data URI for each photo, or null where the file is not on this phone. */
  thumbnails: (string | null)[];
  /** The end of the visit in an unsigned preview. */
  now: Date;
}

/** Returns the act as a self-contained A4 document. */
export function buildActHtml({ draft, thumbnails, now }: ActContent): string {
  const { job, building, company } = draft;
  const format = createDocumentFormat(company, now);
  const { t } = format;
  const number = getActNumber(draft);
  const closedAt = draft.signature?.signedAt ?? now.toISOString();
  return renderDocument({
    language: format.language,
    title: t('acts.documentTitle', { number }),
    heading: t('visits.document.title'),
    subheading: joinDetails(
      t('visits.document.number', { number }),
      format.formatDate(closedAt),
    ),
    companyName: company.name,
    body: markup`<div class="facts">
      ${renderFact(t('visits.document.building'), building.name, building.address)}
      ${renderFact(t('jobs.jobWithNumber', { number: job.number }), job.title)}
      ${renderFact(t('common.roles.technician'), draft.technicianName)}
      ${renderFact(t('acts.results.onSite'), formatPeriod(draft.startedAt, closedAt, format))}
    </div>
    ${renderTextSection(t('visits.act.workSummary'), draft.workSummary)}
    ${draft.answers.length > 0 && renderChecklist(draft.answers.map(toAnswer), format)}
    ${draft.materials.length > 0 && renderMaterials(draft, format)}
    ${thumbnails.length > 0 && renderPhotos(thumbnails, t)}
    ${renderTextSection(t('visits.act.clientRemarks'), draft.clientRemarks)}
    ${renderSignature(draft, format)}`,
  });
}
