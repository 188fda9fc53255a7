import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { BackupFiles } from '@/types/dependencies';

export const backupFiles: BackupFiles = {
  async shareFile(fileName, text) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async pickFile() {
    const { assets } = await getDocumentAsync({
      // A JSON filter disables valid files on Android, whose providers report other types.
      type: '*/*',
      // Android reads the document in place, so an oversized file is refused without a copy.
      copyToCacheDirectory: Platform.OS === 'ios',
    });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { byteCount: asset.size ?? file.size, readBytes: () => file.bytes() };
  },
};
