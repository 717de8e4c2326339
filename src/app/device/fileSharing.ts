import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharing } from '@/shared/device';

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared-files');
}

export const fileSharing: FileSharing = {
  // The file outlives the call, because an Android target app may read it after the chooser closes.
  async shareFile({ fileName, mimeType, content }) {
    const file = new File(getSharedDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  deleteSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) directory.delete();
  },
};
