import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { PdfPreview, useSharePdf } from '@/features/media';
import { LoadingPlaceholder, StackScreen } from '@/features/workspace';
import type { Visit } from '@/services/api/types';
import { IconButton, Segments } from '@/shared/components';
import { useTheme } from '@/theme';

import { useActDecision } from '../hooks/useActDecision';
import type { ActListing } from '../utils/actListings';
import { ActStatusMessage } from './ActStatusMessage';
import { ActSummaryCard } from './ActSummaryCard';
import { DecisionFooter } from './DecisionFooter';
import { ReadingWarnings } from './ReadingWarnings';
import { ReasonSheet } from './ReasonSheet';
import { VisitPhotos } from './VisitPhotos';
import { VisitResults } from './VisitResults';

const SECTIONS = ['pdf', 'results', 'photos'] as const;

interface ActReviewProps {
  act: ActListing;
  visitQuery: UseQueryResult<Visit>;
}

export function ActReview({ act, visitQuery }: ActReviewProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const navigation = useNavigation();
  const sharePdf = useSharePdf();
  const decision = useActDecision(act);
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('pdf');
  const documentTitle = t('acts.documentTitle', { number: act.number });
  const VisitSection = section === 'photos' ? VisitPhotos : VisitResults;

  return (
    <StackScreen
      title={decision.canDecide ? t('acts.reviewTitle') : documentTitle}
      action={{
        icon: 'share-variant-outline',
        label: t('media.sharePdf'),
        onPress: () => sharePdf(act.pdfRemoteKey, documentTitle),
      }}
      isScrollable={false}
      toolbar={
        <Segments<typeof section>
          label={t('acts.sectionsLabel')}
          options={SECTIONS.map(value => ({
            value,
            label: t(`acts.sections.${value}`),
          }))}
          value={section}
          onChange={setSection}
        />
      }
      error={decision.isSheetOpen ? null : decision.error}
      footer={
        (decision.canDecide || decision.queuedDecision) && (
          <DecisionFooter decision={decision} />
        )
      }
    >
      {/* The PDF scrolls by itself, so a long summary must leave it room. */}
      <ScrollView
        style={tw.style(section === 'pdf' && 'max-h-[66%] grow-0')}
        contentContainerStyle={tw.style(
          'gap-2.5 px-4 pt-2.5',
          section !== 'pdf' && 'grow pb-6',
        )}
      >
        <ActSummaryCard act={act} />
        <ActStatusMessage act={act} />
        {decision.canDecide && (
          <ReadingWarnings answers={visitQuery.data?.answers ?? []} />
        )}
        {section !== 'pdf' &&
          (visitQuery.data ? (
            <VisitSection visit={visitQuery.data} />
          ) : (
            <LoadingPlaceholder
              error={visitQuery.error}
              onRetry={() => visitQuery.refetch()}
            />
          ))}
      </ScrollView>
      {section === 'pdf' && (
        <View style={tw`flex-1 px-1`}>
          <PdfPreview remoteKey={act.pdfRemoteKey} label={documentTitle} />
          <View
            style={tw`absolute bottom-3 right-5 rounded-full border border-border bg-surface`}
          >
            <IconButton
              icon="arrow-expand"
              label={t('media.fullScreen')}
              onPress={() =>
                navigation.navigate('PdfDocument', {
                  remoteKey: act.pdfRemoteKey,
                  title: documentTitle,
                })
              }
            />
          </View>
        </View>
      )}
      <ReasonSheet decision={decision} />
    </StackScreen>
  );
}
