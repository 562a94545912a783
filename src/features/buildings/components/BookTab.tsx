import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ShareBookButton } from '@/features/reports';
import { PagedList, useIsManager, useUnsentItems } from '@/features/workspace';
import {
  type BookEntry,
  fetchBookPage,
} from '@/services/api/endpoints/buildings.api';
import { usePagedList, useRecord } from '@/services/workspace/hooks';
import { Button, Card, EmptyState, Icon, Text } from '@/shared/components';
import { useFormat } from '@/shared/hooks';
import { joinDetails } from '@/shared/utils';
import { useTheme } from '@/theme';

import type { BuildingTabProps } from './buildingTab';

function BookEntryCard({ entry }: { entry: BookEntry }) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const author = useRecord('users', entry.authorId);
  const { visitId } = entry;
  return (
    <Card
      onPress={
        visitId
          ? () => navigation.navigate('ActReview', { visitId })
          : undefined
      }
      style={tw`flex-row items-center gap-3`}
    >
      <View style={tw`flex-1 gap-1`}>
        <Text variant="label">{formatDate(entry.date)}</Text>
        <Text>{entry.text}</Text>
        <Text variant="secondary">
          {joinDetails(
            t(
              visitId
                ? 'buildings.book.actEntry'
                : 'buildings.book.manualEntry',
            ),
            author?.fullName,
          )}
        </Text>
      </View>
      {visitId ? <Icon name="chevron-right" size={20} /> : null}
    </Card>
  );
}

export function BookTab({ building, header }: BuildingTabProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const navigation = useNavigation();
  const isManager = useIsManager();
  const unsentItems = useUnsentItems('createBookEntry').filter(item =>
    item.request.path.includes(building.id),
  );
  const query = usePagedList(['buildingBook', building.id], (api, cursor) =>
    fetchBookPage(api, building.id, cursor),
  );
  return (
    <PagedList
      unsentItems={unsentItems}
      header={
        <>
          {header}
          <View style={tw`-my-1.5 flex-row flex-wrap justify-between`}>
            {isManager && (
              <Button
                label={t('buildings.book.addEntry')}
                icon="plus"
                variant="plain"
                style={tw`px-1`}
                onPress={() =>
                  navigation.navigate('BookEntryForm', {
                    buildingId: building.id,
                  })
                }
              />
            )}
            {query.data?.length ? (
              <ShareBookButton building={building} />
            ) : null}
          </View>
        </>
      }
      query={query}
      keyExtractor={entry => entry.id}
      renderItem={({ item }) => <BookEntryCard entry={item} />}
      empty={
        unsentItems.length === 0 && (
          <EmptyState
            icon="book-open-outline"
            title={t('buildings.book.emptyTitle')}
            message={t('buildings.book.emptyMessage')}
          />
        )
      }
    />
  );
}
