import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageSegments } from '@/features/auth';
import { TabScreen } from '@/features/workspace';
import { useClaims } from '@/services/workspace/hooks';
import {
  Button,
  InlineMessage,
  ListRow,
  RowGroup,
  SectionHeader,
} from '@/shared/components';
import { useTheme } from '@/theme';

import { ProfileCard } from '../components/ProfileCard';
import { getMenuSections } from '../constants/menuSections';
import { useSignOut } from '../hooks/useSignOut';

export function MenuScreen() {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const navigation = useNavigation();
  const { role } = useClaims();
  const { confirmSignOut, isBusy, error } = useSignOut();
  return (
    <TabScreen title={t('more.title')}>
      <ProfileCard />
      {getMenuSections(role).map(section => (
        <Fragment key={section.name}>
          <SectionHeader title={t(`more.sections.${section.name}`)} />
          <RowGroup>
            {section.links.map(({ route, icon, tone }) => (
              <ListRow
                key={route}
                icon={icon}
                tone={tone}
                title={t(`more.links.${route}.title`)}
                subtitle={t(`more.links.${route}.subtitle`)}
                onPress={() => navigation.navigate(route)}
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
      <SectionHeader title={t('auth.language')} />
      <LanguageSegments />
      <InlineMessage message={error} />
      <Button
        label={t('more.signOut')}
        icon="logout"
        variant="danger"
        isBusy={isBusy}
        onPress={() => {
          confirmSignOut();
        }}
        style={tw`mt-2`}
      />
    </TabScreen>
  );
}
