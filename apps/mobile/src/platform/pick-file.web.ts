import { getDocumentAsync } from 'expo-document-picker';
import type { PickFile } from './capabilities';

function base64Of(file: File): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^[^,]*,?/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
}

export const pickFile: PickFile = async () => {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  const file = asset?.file;
  if (!file) return null;
  return {
    name: file.name,
    size: file.size,
    mimeType: file.type,
    body: file,
    base64: () => base64Of(file),
  };
};
