import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MonthReport } from '@/services/api/endpoints/reports.api';
import { Card, IconTile, Text } from '@/shared/components';
import { useFormat } from '@/shared/hooks';
import { useTheme } from '@/theme';

import { useReportFormat } from '../hooks/useReportFormat';
import { FIGURE_APPEARANCE, type FigureName } from '../utils/figureAppearance';

interface FigureCardProps {
  name: FigureName;
  values: string[];
  /** Replaces the figure's name. */
  caption?: string;
}

function FigureCard({ name, values, caption }: FigureCardProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const label = caption ?? t(`reports.figures.${name}`);
  return (
    <Card style={tw`flex-1 p-3`}>
      <View
        accessible
        role="summary"
        aria-label={`${label}: ${values.join(', ')}`}
        style={tw`gap-1.5`}
      >
        <View style={tw`flex-row items-center gap-2.5`}>
          <IconTile {...FIGURE_APPEARANCE[name]} size={32} />
          <View style={tw`flex-1`}>
            {values.map(value => (
              <Text
                key={value}
                variant="title"
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {value}
              </Text>
            ))}
          </View>
        </View>
        <Text variant="secondary">{label}</Text>
      </View>
    </Card>
  );
}

export function ReportFigures({ report }: { report: MonthReport }) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatMoney } = useFormat();
  const { formatHours, formatOnTimeShare } = useReportFormat();
  const amounts = report.approvedQuotes.map(({ amount, currency }) =>
    formatMoney(amount, currency),
  );
  const quoteCount = report.approvedQuotes.reduce(
    (sum, total) => sum + total.quoteCount,
    0,
  );
  const rowStyle = tw`flex-row gap-2.5`;
  return (
    <>
      <View style={rowStyle}>
        <FigureCard name="jobsDone" values={[`${report.doneJobCount}`]} />
        <FigureCard
          name="onTime"
          values={[formatOnTimeShare(report) ?? t('reports.none')]}
        />
      </View>
      <View style={rowStyle}>
        <FigureCard
          name="onSite"
          values={[formatHours(report.onSiteSeconds)]}
        />
        <FigureCard name="openFaults" values={[`${report.openFaultCount}`]} />
      </View>
      <View style={rowStyle}>
        <FigureCard
          name="approvedQuotes"
          values={quoteCount > 0 ? amounts : [t('reports.none')]}
          caption={
            quoteCount > 0
              ? t('reports.quoteCount', { count: quoteCount })
              : undefined
          }
        />
      </View>
    </>
  );
}
