import { NativeModules } from 'react-native';
import { installNativeModules } from '../../../../dev/testing/nativeModules';

const ENTRY_NAMES = {
  '/cache': ['Download', 'Snapshots', 'statement.pdf', 'Cache.db'],
  '/cache/Download': ['receipt.png'],
  '/temporary': ['id-card.JPG'],
};

installNativeModules({
  ReactNativeFs: {
    getConstants: () => ({
      CachesDirectoryPath: '/cache',
      TemporaryDirectoryPath: '/temporary',
      FileTypeDirectory: 'directory',
    }),
    // Rejects for /cache/Snapshots, which has no entry.
    readDir: async (path) =>
      ENTRY_NAMES[path].map((name) => ({
        name,
        path: `${path}/${name}`,
        type: name.includes('.') ? 'file' : 'directory',
      })),
  },
});

const { deleteTemporaryFiles } = require('./temporaryFiles');

test('only images and PDFs are deleted, despite an unreadable subdirectory', async () => {
  await deleteTemporaryFiles();

  expect(NativeModules.ReactNativeFs.unlink.mock.calls.flat().sort()).toEqual([
    '/cache/Download/receipt.png',
    '/cache/statement.pdf',
    '/temporary/id-card.JPG',
  ]);
});
