import { randomUUID } from 'expo-crypto';

import { callApi } from '@/api/client';
import { ApiError, getErrorMessage, OfflineError } from '@/api/errors';
import { queryClient, queryKeys } from '@/api/queryClient';
import type { Schemas } from '@/api/types';
import type { LocalPhoto } from '@/device/photos';
import { getDeviceServices } from '@/device/services';
import type { DraftPhoto } from '@/lib/thankYou';
import { editThankYouDraft, getThankYouDraft, type PhotoUpload, usePhotoUploadStore } from '@/store/thankYouDrafts';

type ThankYou = Schemas['ThankYou'];

const PHOTO_PATH = '/events/{eventId}/thank-you/photos/{photoId}';
const UPLOAD_TIMEOUT_MS = 90_000;
const UNREADABLE_PHOTO_MESSAGE = 'This photo can’t be read any more. Remove it and pick it again.';

/** Photos upload one at a time, so that the server stores them in the order in which they were picked. */
let uploadQueue = Promise.resolve();

export function fetchThankYou(eventId: string): Promise<ThankYou> {
  return callApi((api) => api.GET('/events/{eventId}/thank-you', { params: { path: { eventId } } }));
}

/** The owner's address of an uploaded photo. A request to it needs the session token. */
export function getPhotoUrl(eventId: string, photoId: string): string {
  return `${getDeviceServices().network.apiUrl}/events/${eventId}/thank-you/photos/${photoId}`;
}

export async function saveThankYou(eventId: string, body: { message: string; photoIds: string[] }): Promise<void> {
  const savedDraft = getThankYouDraft(eventId);
  const thankYou = await callApi((api) =>
    api.PUT('/events/{eventId}/thank-you', { params: { path: { eventId } }, body }),
  );
  await updateCachedThankYou(eventId, () => thankYou);
  // An edit made during the request stays in the draft.
  if (getThankYouDraft(eventId) === savedDraft) editThankYouDraft(eventId, { message: null, photoOrder: null });
}

export function addPhotos(eventId: string, photos: LocalPhoto[]): void {
  const newPhotos = photos.map((photo) => ({ ...photo, id: randomUUID() }));
  editThankYouDraft(eventId, { localPhotos: [...getThankYouDraft(eventId).localPhotos, ...newPhotos] });
  uploadLocalPhotos(eventId);
}

/** Starts the upload of every local photo that is not uploading already. */
export function uploadLocalPhotos(eventId: string): void {
  for (const photo of getThankYouDraft(eventId).localPhotos) {
    if (usePhotoUploadStore.getState()[photo.id]?.status === 'uploading') continue;
    setUpload(photo.id, { status: 'uploading' });
    uploadQueue = uploadQueue.then(() => uploadPhoto(eventId, photo));
  }
}

/** Also calls the server for a photo whose upload failed: the server may have stored it before the answer was lost. */
export async function removePhoto(eventId: string, photoId: string): Promise<void> {
  const wasLocal = isLocalPhoto(eventId, photoId);
  removeLocalPhoto(eventId, photoId);
  try {
    await callApi((api) => api.DELETE(PHOTO_PATH, { params: { path: { eventId, photoId } } }));
  } catch (error) {
    if (!wasLocal) throw error;
  }
  await updateCachedThankYou(eventId, (card) => ({ ...card, photos: card.photos.filter(({ id }) => id !== photoId) }));
}

async function uploadPhoto(eventId: string, photo: DraftPhoto): Promise<void> {
  if (!isLocalPhoto(eventId, photo.id)) return;
  try {
    const file = await getDeviceServices().photos.getPhotoFile(photo);
    const bytes = await file.arrayBuffer();
    const uploadedPhoto = await callApi(
      (api) =>
        api.PUT(PHOTO_PATH, {
          params: { path: { eventId, photoId: photo.id } },
          headers: { 'Content-Type': 'image/jpeg' },
          // The generated type of a binary body is `string`; the serializer supplies the bytes.
          body: '',
          bodySerializer: () => bytes,
        }),
      { timeoutMs: UPLOAD_TIMEOUT_MS },
    );
    await updateCachedThankYou(eventId, (card) => ({
      ...card,
      photos: [...card.photos.filter(({ id }) => id !== photo.id), uploadedPhoto],
    }));
    setUpload(photo.id, { status: 'uploaded', uri: photo.uri });
    removeLocalPhoto(eventId, photo.id);
  } catch (error) {
    const isRequestError = error instanceof ApiError || error instanceof OfflineError;
    setUpload(photo.id, {
      status: 'failed',
      message: isRequestError ? getErrorMessage(error) : UNREADABLE_PHOTO_MESSAGE,
    });
  }
}

async function updateCachedThankYou(eventId: string, update: (card: ThankYou) => ThankYou): Promise<void> {
  const queryKey = queryKeys.thankYou(eventId);
  // A download that began earlier would bring the old card back.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<ThankYou>(queryKey, (card) => card && update(card));
}

function isLocalPhoto(eventId: string, photoId: string): boolean {
  return getThankYouDraft(eventId).localPhotos.some(({ id }) => id === photoId);
}

function removeLocalPhoto(eventId: string, photoId: string): void {
  editThankYouDraft(eventId, { localPhotos: getThankYouDraft(eventId).localPhotos.filter(({ id }) => id !== photoId) });
}

function setUpload(photoId: string, upload: PhotoUpload): void {
  usePhotoUploadStore.setState({ [photoId]: upload });
}
