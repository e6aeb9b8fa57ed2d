import type { Files } from '../../src/services/device/files';

/** The browser's file chooser. In Jest, pass `renderApp` another `files` adapter. */
export const files: Files = {
  pickFile: (kind) =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = kind === 'image' ? 'image/*' : 'image/*,application/pdf';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file ? { uri: URL.createObjectURL(file), name: file.name, mimeType: file.type } : null
        );
      };
      input.click();
    }),
  async appendFile(form, fieldName, file) {
    form.append(fieldName, await (await fetch(file.uri)).blob(), file.name);
  },
};
