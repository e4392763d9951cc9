import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { ShareFile } from './capabilities';
import { folder } from './files';

/** Android shares only a real file, and other apps go by its extension. */
export const shareFile: ShareFile = async ({ name, mimeType, bytes }) => {
  const copy = new File(
    folder('cache', 'copies'),
    name.replace(/[^\p{L}\p{N} ._-]|^\./gu, '_').slice(-80),
  );
  copy.write(bytes);
  await shareAsync(copy.uri, { mimeType, dialogTitle: name });
};
