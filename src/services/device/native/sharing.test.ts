import { NativeModules } from 'react-native';
import { installNativeModules } from '../../../../dev/testing/nativeModules';

installNativeModules({
  ReactNativeFs: { getConstants: () => ({ CachesDirectoryPath: '/app cache' }) },
  RNCClipboard: {},
  RNDocumentPicker: {},
  RNShare: { getConstants: () => ({}) },
  RNViewShot: { captureRef: async () => 'cG5n' },
});

const { sharing } = require('./sharing');

const { ReactNativeFs, RNCClipboard, RNDocumentPicker, RNShare } = NativeModules;
const VIEW_TAG = 1;
const CACHE_URI = `file://${encodeURI('/app cache')}`;

test('copied text reaches the clipboard', () => {
  sharing.copyText('7120458831');

  expect(RNCClipboard.setString).toHaveBeenCalledWith('7120458831');
});

test('a dismissed share sheet is not an error', async () => {
  RNShare.open.mockResolvedValue({ success: false });

  await expect(sharing.shareView(VIEW_TAG, 'receipt')).resolves.toBeUndefined();
});

test('a PDF is written to the cache and shared from there', async () => {
  RNShare.open.mockResolvedValue({ success: true });

  await sharing.sharePdf('cGRm', 'statement.pdf');

  expect(ReactNativeFs.writeFile).toHaveBeenLastCalledWith(
    '/app cache/statement.pdf',
    'cGRm',
    expect.anything()
  );
  expect(RNShare.open).toHaveBeenLastCalledWith(
    expect.objectContaining({
      urls: [`${CACHE_URI}/statement.pdf`],
      type: 'application/pdf',
    })
  );
});

test("a view's picture is offered to the system's save dialog", async () => {
  RNDocumentPicker.writeDocuments.mockResolvedValue([{ error: null }]);

  expect(await sharing.saveView(VIEW_TAG, 'receipt')).toBe(true);

  expect(ReactNativeFs.writeFile).toHaveBeenLastCalledWith(
    '/app cache/receipt.png',
    'cG5n',
    expect.anything()
  );
  expect(RNDocumentPicker.writeDocuments).toHaveBeenLastCalledWith(
    expect.objectContaining({ sourceUris: [`${CACHE_URI}/receipt.png`] })
  );
});

test('a cancelled save gives false', async () => {
  RNDocumentPicker.writeDocuments.mockRejectedValue(
    Object.assign(new Error(), { code: 'OPERATION_CANCELED' })
  );

  expect(await sharing.saveView(VIEW_TAG, 'receipt')).toBe(false);
});

test('a file that could not be written rejects', async () => {
  RNDocumentPicker.writeDocuments.mockResolvedValue([{ error: 'No space left' }]);

  await expect(sharing.saveView(VIEW_TAG, 'receipt')).rejects.toThrow('No space left');
});
