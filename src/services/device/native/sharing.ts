import Clipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import type { Sharing } from '../sharing';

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
};
