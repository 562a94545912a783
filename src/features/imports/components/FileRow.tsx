import { useTranslation } from 'react-i18next';

import { IconButton, ListRow, RowGroup } from '@/shared/components';

interface FileRowProps {
  name: string;
  status?: string;
  /** Adds a button that replaces the file. */
  onReplace?(): void;
}

export function FileRow({ name, status, onReplace }: FileRowProps) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        icon="file-table-outline"
        tone="success"
        title={name}
        subtitle={status}
        trailing={
          onReplace && (
            <IconButton
              icon="swap-horizontal"
              label={t('imports.chooseAnotherFile')}
              onPress={onReplace}
            />
          )
        }
      />
    </RowGroup>
  );
}
