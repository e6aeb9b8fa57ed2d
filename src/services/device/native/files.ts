import { pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchImageLibrary, type ImageLibraryOptions } from 'react-native-image-picker';
import type { Files, LocalFile } from '../files';
import { ignoreCancellation } from './documentPicker';
import { deleteTemporaryFiles } from './temporaryFiles';

// The formats that the server accepts, as UTIs on iOS and MIME types on Android.
const DOCUMENT_TYPES =
  Platform.OS === 'ios'
    ? ['com.adobe.pdf', 'public.jpeg', 'public.png']
    : ['application/pdf', 'image/jpeg', 'image/png'];

// The server stores no larger image.
const MAX_PHOTO_SIDE_PIXELS = 4096;

const PHOTO_OPTIONS: ImageLibraryOptions = {
  mediaType: 'photo',
  // With a quality below 1, both platforms re-encode HEIC and WebP as JPEG; PNG stays PNG.
  quality: 0.9,
  maxWidth: MAX_PHOTO_SIDE_PIXELS,
  maxHeight: MAX_PHOTO_SIDE_PIXELS,
};

function createLocalFile(uri: string, name?: string | null, mimeType?: string | null): LocalFile {
  return { uri, name: name ?? 'document', mimeType: mimeType ?? 'application/octet-stream' };
}

export const files: Files = {
  async pickPhoto() {
    const { assets, errorCode, errorMessage } = await launchImageLibrary(PHOTO_OPTIONS);
    if (errorCode) {
      throw new Error(`Photo picker error ${errorCode}: ${errorMessage}`);
    }
    const photo = assets?.[0];
    return photo?.uri ? createLocalFile(photo.uri, photo.fileName, photo.type) : null;
  },
  pickDocument: () =>
    pick({ type: DOCUMENT_TYPES, mode: 'import' }).then(
      ([{ uri, name, type }]) => createLocalFile(uri, name, type),
      ignoreCancellation
    ),
  async appendFile(form, fieldName, { uri, name, mimeType }) {
    // React Native's FormData streams a part of this shape from its URI.
    form.append(fieldName, { uri, name, type: mimeType } as unknown as Blob);
  },
  deleteTemporaryFiles,
};
