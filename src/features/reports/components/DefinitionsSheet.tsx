import { useTranslation } from 'react-i18next';

import { ListRow, Sheet } from '@/shared/components';

import { FIGURE_APPEARANCE, FIGURE_NAMES } from '../utils/figureAppearance';

interface DefinitionsSheetProps {
  isOpen: boolean;
  onClose(): void;
}

export function DefinitionsSheet(props: DefinitionsSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      {...props}
      title={t('reports.definitions.title')}
      subtitle={t('reports.definitions.subtitle')}
      hasBackButton
    >
      {FIGURE_NAMES.map(name => (
        <ListRow
          key={name}
          {...FIGURE_APPEARANCE[name]}
          title={t(`reports.figures.${name}`)}
          subtitle={t(`reports.definitions.${name}`)}
        />
      ))}
    </Sheet>
  );
}
