import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Sharing } from '@/services';

/**
 * An export holds file names, so each one replaces the last. It outlives the share sheet because
 * the receiving app may read it later.
 */
function createExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, 'export');
  if (directory.exists) directory.delete();
  directory.create();
  const file = new File(directory, fileName);
  file.create();
  return file;
}

export const shareCsvFile: Sharing['shareCsvFile'] = async (fileName, readChunk) => {
  const file = createExportFile(fileName);
  const encoder = new TextEncoder();
  const handle = file.open();
  try {
    for (let chunk = await readChunk(); chunk !== null; chunk = await readChunk()) {
      handle.writeBytes(encoder.encode(chunk));
    }
  } finally {
    handle.close();
  }
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
};
