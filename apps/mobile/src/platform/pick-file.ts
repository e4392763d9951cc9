import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickFile } from './capabilities';

export const pickFile: PickFile = async () => {
  const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
  if (!asset) return null;
  // The picker may leave out the size and the type.
  const file = new File(asset.uri);
  return {
    name: asset.name,
    size: asset.size ?? file.size,
    mimeType: asset.mimeType ?? file.type,
    body: { uri: asset.uri },
    base64: () => file.base64(),
  };
};
