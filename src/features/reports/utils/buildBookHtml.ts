import type { TFunction } from 'i18next';

import type { BookEntry } from '@/services/api/endpoints/buildings.api';
import type { Building, Company, User } from '@/services/api/types';
import {
  createDocumentFormat,
  type DocumentFormat,
} from '@/shared/documents/format';
import { type Html, markup } from '@/shared/documents/html';
import { renderDocument, renderFact } from '@/shared/documents/layout';

export interface BookContent {
  company: Company;
  building: Building;
  /** Oldest first. */
  entries: BookEntry[];
  users: ReadonlyMap<string, User>;
  now: Date;
}

function renderEquipment({ equipment }: Building, t: TFunction): Html {
  const rows = equipment.map(
    ({ kind, label, serial }) => markup`<tr>
      <td>${t(`common.equipmentKinds.${kind}`)}</td><td>${label}</td><td>${serial}</td>
    </tr>`,
  );
  return markup`<h2>${t('visits.document.equipment')}</h2>
    <table>
      <thead><tr>
        <th class="narrow">${t('buildings.equipment.kind')}</th>
        <th>${t('buildings.equipment.label')}</th>
        <th class="narrow">${t('buildings.equipment.serial')}</th>
      </tr></thead>
      <tbody>${rows}</tbody>
    </table>`;
}

function renderEntries(
  { entries, users }: BookContent,
  { t, formatDay }: DocumentFormat,
): Html {
  const rows = entries.map(
    ({ date, text, authorId, visitId }) => markup`<tr>
      <td><b>${formatDay(date)}</b></td>
      <td class="text">${text}</td>
      <td>
        <p>${users.get(authorId)?.fullName ?? null}</p>
        <p class="serial muted">${t(visitId ? 'buildings.book.actEntry' : 'buildings.book.manualEntry')}</p>
      </td>
    </tr>`,
  );
  return markup`<h2>${t('reports.book.entries')}</h2>
    <table>
      <thead><tr>
        <th class="narrow">${t('buildings.book.date')}</th>
        <th>${t('reports.book.entry')}</th>
        <th class="narrow">${t('reports.book.author')}</th>
      </tr></thead>
      <tbody>${rows}</tbody>
    </table>`;
}

/** It omits the building's internal notes, because it is shared with clients. */
export function buildBookHtml(content: BookContent): string {
  const { company, building, entries, now } = content;
  const format = createDocumentFormat(company, now);
  const { t } = format;
  const boundaryDays = [...entries.slice(0, 1), ...entries.slice(-1)].map(
    entry => format.formatDay(entry.date),
  );
  return renderDocument({
    language: format.language,
    title: t('reports.book.documentTitle', { building: building.name }),
    heading: t('reports.book.title'),
    subheading: t('reports.book.createdOn', {
      date: format.formatDate(now.toISOString()),
    }),
    companyName: company.name,
    body: markup`<div class="facts">
      ${renderFact(t('visits.document.building'), building.name, building.address)}
      ${renderFact(
        t('reports.book.period'),
        [...new Set(boundaryDays)].join(' – '),
        t('reports.book.entryCount', { count: entries.length }),
      )}
    </div>
    ${building.equipment.length > 0 && renderEquipment(building, t)}
    ${renderEntries(content, format)}`,
  });
}
