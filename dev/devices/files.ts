import type { Files, LocalFile } from '../../src/services/device/files';

function openFileChooser(acceptedTypes: string): Promise<LocalFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = acceptedTypes;
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(
        file ? { uri: URL.createObjectURL(file), name: file.name, mimeType: file.type } : null
      );
    };
    input.click();
  });
}

/** The browser's file chooser. In Jest, pass `renderApp` another `files` adapter. */
export const files: Files = {
  pickPhoto: () => openFileChooser('image/jpeg,image/png'),
  pickDocument: () => openFileChooser('application/pdf,image/jpeg,image/png'),
  async appendFile(form, fieldName, file) {
    form.append(fieldName, await (await fetch(file.uri)).blob(), file.name);
  },
  deleteTemporaryFiles: () => Promise.resolve(),
};
