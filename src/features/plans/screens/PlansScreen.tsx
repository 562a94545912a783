import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CachedList, StackScreen, useCompanyToday } from '@/features/workspace';
import { EmptyState, NoResultsState, SearchField } from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation/routes';

import { PlanRow } from '../components/PlanRow';
import { usePlanList } from '../hooks/usePlanList';

export function PlansScreen({ route }: ScreenProps<'Plans'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const buildingId = route.params?.buildingId;
  const { hasPlans, matchingPlans, unsentItems, query, setQuery } =
    usePlanList(buildingId);
  const today = useCompanyToday();
  const createAction = {
    label: t('plans.newPlan'),
    onPress: () => navigation.navigate('PlanForm', { buildingId }),
  };
  return (
    <StackScreen
      title={t('plans.title')}
      toolbar={
        hasPlans &&
        !buildingId && (
          <SearchField
            label={t('plans.search')}
            value={query}
            onChangeText={setQuery}
          />
        )
      }
      isScrollable={false}
      fab={hasPlans ? createAction : undefined}
    >
      <CachedList
        unsentItems={unsentItems}
        data={matchingPlans}
        extraData={today}
        keyExtractor={plan => plan.id}
        renderItem={({ item }) => <PlanRow plan={item} today={today} />}
        empty={
          hasPlans ? (
            query.trim() !== '' && (
              <NoResultsState query={query} onClear={() => setQuery('')} />
            )
          ) : (
            <EmptyState
              icon="repeat"
              title={t('plans.emptyTitle')}
              message={t('plans.emptyMessage')}
              action={createAction}
            />
          )
        }
      />
    </StackScreen>
  );
}
