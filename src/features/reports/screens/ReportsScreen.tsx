import { useTranslation } from 'react-i18next';

import { LoadingPlaceholder, StackScreen } from '@/features/workspace';
import { useDisclosure } from '@/shared/hooks';

import { DefinitionsSheet } from '../components/DefinitionsSheet';
import { MonthNavigation } from '../components/MonthNavigation';
import { ReportContent } from '../components/ReportContent';
import { useMonthReport } from '../hooks/useMonthReport';

export function ReportsScreen() {
  const { t } = useTranslation();
  const definitions = useDisclosure();
  const { month, currentMonth, chooseMonth, report, error, refetch } =
    useMonthReport();
  return (
    <StackScreen
      title={t('reports.title')}
      action={{
        icon: 'information-outline',
        label: t('reports.definitions.title'),
        onPress: definitions.open,
      }}
      toolbar={
        <MonthNavigation
          month={month}
          currentMonth={currentMonth}
          onChange={chooseMonth}
        />
      }
    >
      {/* The key keeps one month's download from showing under another. */}
      {report ? (
        <ReportContent key={month} report={report} />
      ) : (
        <LoadingPlaceholder error={error} onRetry={() => refetch()} />
      )}
      <DefinitionsSheet
        isOpen={definitions.isOpen}
        onClose={definitions.close}
      />
    </StackScreen>
  );
}
