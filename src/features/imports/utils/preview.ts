import { i18n } from '@/i18n';
import type {
  ImportResult,
  TextEncoding,
} from '@/services/api/endpoints/imports.api';
import type { Schemas } from '@/services/api/types';
import { EQUIPMENT_KINDS } from '@/shared/constants';

export type PreviewItem = Schemas['RowError'] | Schemas['BuildingChangeRead'];

export function getChangedBuildingCount(result: ImportResult): number {
  return result.buildingCounts.created + result.buildingCounts.updated;
}

/** Returns the encoding that the user saw, if the file left it open. */
export function getConfirmedEncoding(
  preview: ImportResult,
): TextEncoding | undefined {
  return preview.encodingOptions.length > 0 && preview.encoding
    ? preview.encoding
    : undefined;
}

/** Lists the errors if there are any, since they block every change. */
export function getPreviewList(preview: ImportResult): {
  items: PreviewItem[];
  omittedCount: number;
} {
  const [items, totalCount] =
    preview.errorCount > 0
      ? [preview.errors, preview.errorCount]
      : [preview.buildings, getChangedBuildingCount(preview)];
  return { items, omittedCount: totalCount - items.length };
}

export function getKindNames(): string {
  return EQUIPMENT_KINDS.map(kind =>
    i18n.t(`common.equipmentKinds.${kind}`),
  ).join(', ');
}

export function getEncodingName(encoding: TextEncoding): string {
  return i18n.t(`imports.encoding.names.${encoding}`, {
    defaultValue: encoding,
  });
}

export function isImportable(preview: ImportResult): boolean {
  return preview.errorCount === 0 && getChangedBuildingCount(preview) > 0;
}
