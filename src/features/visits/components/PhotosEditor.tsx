import { PhotoGrid } from '@/features/media';
import type { VisitDraft } from '@/services/drafts/types';

import { useEditDraft } from '../hooks/useEditDraft';
import { usePendingPhoto } from '../hooks/usePendingPhoto';
import { addPhotos, removePhoto } from '../utils/draftChanges';

export function PhotosEditor({ draft }: { draft: VisitDraft }) {
  const editDraft = useEditDraft(draft.id);
  const { storePendingPhoto, clearPendingPhoto } = usePendingPhoto(draft.id);
  return (
    <PhotoGrid
      remoteKeys={draft.photos.map(photo => photo.remoteKey)}
      onAdd={remoteKeys => editDraft(addPhotos(remoteKeys))}
      onPickerOpen={() => storePendingPhoto(null)}
      onPickerClose={clearPendingPhoto}
      onRemove={remoteKey => editDraft(removePhoto(remoteKey))}
    />
  );
}
