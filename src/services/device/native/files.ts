import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import type { Files } from '../files';

const PICKER_TYPES = { image: [types.images], imageOrPdf: [types.images, types.pdf] };

export const files: Files = {
  async pickFile(kind) {
    try {
      const [{ uri, name, type }] = await pick({ type: PICKER_TYPES[kind], mode: 'import' });
      return { uri, name: name ?? 'document', mimeType: type ?? 'application/octet-stream' };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
  async appendFile(form, fieldName, { uri, name, mimeType }) {
    // React Native's FormData streams a part of this shape from its URI.
    form.append(fieldName, { uri, name, type: mimeType } as unknown as Blob);
  },
};
