import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { type LocalPhoto, PHOTO_LONG_EDGE, type Photos } from '../photos';

const JPEG_QUALITY = 0.85;

/** Small photos are encoded too: iOS can return HEIC, which the server cannot decode. */
async function convertToJpeg({ uri, width, height }: LocalPhoto): Promise<LocalPhoto> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > PHOTO_LONG_EDGE) {
    context.resize(width >= height ? { width: PHOTO_LONG_EDGE } : { height: PHOTO_LONG_EDGE });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  context.release();
  image.release();
  return { uri: result.uri, width: result.width, height: result.height };
}

export const nativePhotos: Photos = {
  async pickPhotos(selectionLimit) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit,
    });
    // One at a time, since a decoded 48-megapixel photo takes about 200 MB.
    const photos: LocalPhoto[] = [];
    for (const asset of assets ?? []) photos.push(await convertToJpeg(asset));
    return photos;
  },

  getPhotoFile: async (photo) => new File(photo.uri),
};
