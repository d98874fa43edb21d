import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { FileService } from '../appServices';

// Android file providers report a CSV file under any of these types.
const CSV_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
];

const EXPORT_DIRECTORY_NAME = 'exports';
/** Where expo-document-picker copies a picked file. */
const IMPORT_DIRECTORY_NAME = 'DocumentPicker';

export const deviceFiles: FileService = {
  async pickCsvFile() {
    const { assets } = await getDocumentAsync({ type: CSV_MIME_TYPES });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, byteCount: file.size, readBytes: () => file.arrayBuffer() };
  },

  async shareFile({ name, mimeType, content }) {
    const file = new File(new Directory(Paths.cache, EXPORT_DIRECTORY_NAME), name);
    file.create({ overwrite: true, intermediates: true });
    file.write(content);
    // The receiving app may read the file after this resolves, so it stays until sign-out.
    await shareAsync(file.uri, { mimeType });
  },

  async shareText(text) {
    await Share.share({ message: text });
  },

  async eraseCachedFiles() {
    for (const name of [EXPORT_DIRECTORY_NAME, IMPORT_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
