import { useTranslation } from 'react-i18next';

import { createPdfFileName, useShareFile } from '@/features/media';
import { fetchWholeBook } from '@/services/api/endpoints/buildings.api';
import type { Building, Company } from '@/services/api/types';
import { useDevice } from '@/services/device/DeviceContext';
import { useWorkspace } from '@/services/workspace/hooks';

import { buildBookHtml } from '../utils/buildBookHtml';

export function useShareBook(building: Building) {
  const { t } = useTranslation();
  const { pdf } = useDevice();
  const { api, cache } = useWorkspace();
  const { shareFile, isBusy, error } = useShareFile();

  function shareBook(company: Company): Promise<void> {
    return shareFile({
      name: createPdfFileName(
        t('reports.book.documentTitle', { building: building.name }),
      ),
      mimeType: 'application/pdf',
      createFile: async () =>
        pdf.renderPdf(
          buildBookHtml({
            company,
            building,
            entries: await fetchWholeBook(api, building.id),
            users: cache.getRecords('users'),
            now: new Date(),
          }),
        ),
    });
  }

  return { shareBook, isBusy, error };
}
