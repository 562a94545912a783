import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  CachedList,
  QueuedPill,
  StackScreen,
  useSortedRecords,
  useUnsentItems,
} from '@/features/workspace';
import type { Template } from '@/services/api/types';
import {
  EmptyState,
  ListRow,
  Pill,
  PillRow,
  RowGroup,
} from '@/shared/components';
import { EQUIPMENT_KIND_APPEARANCE, EQUIPMENT_KINDS } from '@/shared/constants';

function TemplateRow({ template }: { template: Template }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const kinds = EQUIPMENT_KINDS.filter(kind =>
    template.items.some(item => item.equipmentKind === kind),
  );
  return (
    <RowGroup>
      <ListRow
        icon="format-list-checks"
        title={template.name}
        subtitle={t('templates.itemCount', { count: template.items.length })}
        onPress={() =>
          navigation.navigate('TemplateForm', { templateId: template.id })
        }
      >
        <PillRow>
          {kinds.map(kind => (
            <Pill
              key={kind}
              label={t(`common.equipmentKinds.${kind}`)}
              {...EQUIPMENT_KIND_APPEARANCE[kind]}
            />
          ))}
          <QueuedPill recordId={template.id} />
        </PillRow>
      </ListRow>
    </RowGroup>
  );
}

export function TemplatesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const templates = useSortedRecords('templates');
  const unsentItems = useUnsentItems('createTemplate');
  const createAction = {
    label: t('templates.form.createTitle'),
    onPress: () => navigation.navigate('TemplateForm'),
  };
  return (
    <StackScreen
      title={t('templates.title')}
      isScrollable={false}
      fab={templates.length + unsentItems.length > 0 ? createAction : undefined}
    >
      <CachedList
        unsentItems={unsentItems}
        data={templates}
        keyExtractor={template => template.id}
        renderItem={({ item }) => <TemplateRow template={item} />}
        empty={
          unsentItems.length === 0 && (
            <EmptyState
              icon="format-list-checks"
              title={t('templates.emptyTitle')}
              message={t('templates.emptyMessage')}
              action={createAction}
            />
          )
        }
      />
    </StackScreen>
  );
}
