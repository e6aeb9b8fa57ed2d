import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import Clipboard from '@react-native-clipboard/clipboard';
import { saveDocuments } from '@react-native-documents/picker';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import type { Sharing } from '../sharing';
import { ignoreCancellation } from './documentPicker';

/** Returns the file's URI. The cache is the only app directory that Android lets Share expose. */
async function writeCacheFile(fileName: string, base64Content: string): Promise<string> {
  const path = `${CachesDirectoryPath}/${fileName}`;
  await writeFile(path, base64Content, 'base64');
  return encodeURI(`file://${path}`);
}

export const sharing: Sharing = {
  copyText: (text) => Clipboard.setString(text),
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
  async shareView(view, fileName) {
    const url = await captureRef(view, { format: 'png', result: 'data-uri' });
    await Share.open({
      url,
      filename: fileName,
      type: 'image/png',
      // Android writes the file to the app's own cache, which needs no storage permission.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
  async saveView(view, baseName) {
    const fileName = `${baseName}.png`;
    const uri = await writeCacheFile(
      fileName,
      await captureRef(view, { format: 'png', result: 'base64' })
    );
    const results = await saveDocuments({
      sourceUris: [uri],
      fileName,
      mimeType: 'image/png',
    }).catch(ignoreCancellation);
    if (results?.[0].error) {
      throw new Error(`Could not save ${fileName}: ${results[0].error}`);
    }
    return results !== null;
  },
  async sharePdf(base64Content, fileName) {
    const url = await writeCacheFile(fileName, base64Content);
    await Share.open({ url, type: 'application/pdf', failOnCancel: false });
  },
};
