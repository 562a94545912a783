import { PhotoProblemMessage, PhotoSourceMenu } from '@/features/media';
import type { ScreenProps } from '@/shared/navigation/routes';

import { ChecklistList } from '../components/ChecklistList';
import { ContinueFooter } from '../components/ContinueFooter';
import { OpenVisitGate } from '../components/OpenVisitGate';
import { StepScreen } from '../components/StepScreen';
import { useChecklist } from '../hooks/useChecklist';

export function ChecklistScreen({ route }: ScreenProps<'Checklist'>) {
  const { visitId, scrollRequest, highlightsIncomplete = false } = route.params;
  const { photoMenu, choosePhotoSource, photos, error } = useChecklist(
    visitId,
    highlightsIncomplete,
  );
  return (
    <OpenVisitGate visitId={visitId}>
      <StepScreen
        visitId={visitId}
        step="Checklist"
        isScrollable={false}
        error={error}
        footer={
          <>
            <PhotoProblemMessage problem={photos.problem} />
            <ContinueFooter visitId={visitId} nextStep="VisitAttachments" />
          </>
        }
      >
        <ChecklistList
          // A remount lands on the row at once, while the screen is still appearing.
          key={scrollRequest?.id}
          visitId={visitId}
          initialAnswerIndex={scrollRequest?.answerIndex ?? 0}
          highlightsIncomplete={highlightsIncomplete}
          onAddPhoto={choosePhotoSource}
        />
      </StepScreen>
      <PhotoSourceMenu
        isOpen={photoMenu.isOpen}
        onClose={photoMenu.close}
        onSelect={photos.addPhotos}
      />
    </OpenVisitGate>
  );
}
