import {
  CachesDirectoryPath,
  readDir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';

// The system and libraries keep their own files in the same directories.
const CUSTOMER_FILE_PATTERN = /\.(jpe?g|png|gif|webp|hei[cf]|pdf)$/i;

async function deleteCustomerFiles(directoryPath: string): Promise<void> {
  const entries = await readDir(directoryPath);
  // iOS protects some subdirectories, and on Android both constants name one directory.
  await Promise.allSettled(
    entries.map((entry) =>
      entry.isDirectory()
        ? deleteCustomerFiles(entry.path)
        : CUSTOMER_FILE_PATTERN.test(entry.name) && unlink(entry.path)
    )
  );
}

export async function deleteTemporaryFiles(): Promise<void> {
  await Promise.allSettled([CachesDirectoryPath, TemporaryDirectoryPath].map(deleteCustomerFiles));
}
