import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';

import { getErrorMessage } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { limits } from '@/constants/limits';
import { getDeviceServices } from '@/device/services';
import { formatCount } from '@/lib/text';
import { getOrderedPhotoIds, moveItem } from '@/lib/thankYou';
import { confirm } from '@/store/confirm';
import { useSessionStore } from '@/store/session';
import { editThankYouDraft, usePhotoUploadStore, useThankYouDraft } from '@/store/thankYouDrafts';
import { showToast } from '@/store/toast';
import { addPhotos, getPhotoUrl, removePhoto, uploadLocalPhotos } from '@/sync/thankYou';

export interface CardPhoto {
  id: string;
  uri: string;
  /** The session token, when `uri` is on the server. */
  token?: string | null;
  status: 'uploading' | 'failed' | 'uploaded';
}

export interface ThankYouPhotos {
  photos: CardPhoto[];
  /** Why the first failed upload failed. */
  uploadError: string | undefined;
  isPicking: boolean;
  pickPhotos: () => Promise<void>;
  movePhoto: (fromIndex: number, toIndex: number) => void;
  confirmAndRemovePhoto: (photoId: string) => Promise<void>;
  retryUploads: () => void;
}

export function useThankYouPhotos(eventId: string, card: Schemas['ThankYou']): ThankYouPhotos {
  const draft = useThankYouDraft(eventId);
  const uploads = usePhotoUploadStore();
  const token = useSessionStore((state) => state.token);
  const [isPicking, setIsPicking] = useState(false);
  const photoIds = getOrderedPhotoIds(card.photos, draft);

  // Resumes the uploads of an earlier visit or launch.
  useEffect(() => uploadLocalPhotos(eventId), [eventId]);

  function getCardPhoto(id: string): CardPhoto {
    const upload = uploads[id];
    const localPhoto = draft.localPhotos.find((photo) => photo.id === id);
    if (localPhoto) return { id, uri: localPhoto.uri, status: upload?.status ?? 'uploading' };
    if (upload?.status === 'uploaded') return { id, uri: upload.uri, status: 'uploaded' };
    return { id, uri: getPhotoUrl(eventId, id), token, status: 'uploaded' };
  }

  async function pickPhotos(): Promise<void> {
    const freeSlotCount = limits.photoCount - photoIds.length;
    setIsPicking(true);
    try {
      const pickedPhotos = await getDeviceServices().photos.pickPhotos(freeSlotCount);
      addPhotos(eventId, pickedPhotos.slice(0, freeSlotCount));
      const excessCount = pickedPhotos.length - freeSlotCount;
      if (excessCount > 0)
        showToast(`A card holds ${limits.photoCount} photos, so we left out ${formatCount(excessCount, 'photo')}`, {
          tone: 'info',
        });
    } catch {
      showToast('One of those photos couldn’t be opened. Try picking again.', { tone: 'error' });
    } finally {
      setIsPicking(false);
    }
  }

  async function confirmAndRemovePhoto(photoId: string): Promise<void> {
    const message = card.sentAt
      ? 'It also disappears from the card that your guests have.'
      : 'It stays in your photo library.';
    if (
      !(await confirm({
        title: 'Remove this photo?',
        message,
        confirmLabel: 'Remove',
        isDestructive: true,
        icon: Trash,
      }))
    )
      return;
    await removePhoto(eventId, photoId).catch((error: unknown) => showToast(getErrorMessage(error), { tone: 'error' }));
  }

  return {
    photos: photoIds.map(getCardPhoto),
    uploadError: draft.localPhotos.map(({ id }) => uploads[id]).find((upload) => upload?.status === 'failed')?.message,
    isPicking,
    pickPhotos,
    movePhoto: (fromIndex, toIndex) =>
      editThankYouDraft(eventId, { photoOrder: moveItem(photoIds, fromIndex, toIndex) }),
    confirmAndRemovePhoto,
    retryUploads: () => uploadLocalPhotos(eventId),
  };
}
