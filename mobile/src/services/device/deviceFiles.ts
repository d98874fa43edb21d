import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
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

export const deviceFiles: FileService = {
  async pickCsvFile() {
    const { assets } = await getDocumentAsync({ type: CSV_MIME_TYPES });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, byteCount: file.size, readText: () => file.text() };
  },

  async shareFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  async shareText(text) {
    await Share.share({ message: text });
  },
};
