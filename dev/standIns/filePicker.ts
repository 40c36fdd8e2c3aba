import { getDocumentAsync } from 'expo-document-picker';
import type { FilePicker } from '@/services/device/filePicker';

/** The real picker. A browser has no file system, so the content is the browser's own File. */
export const pickFile: FilePicker = async () => {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  return file ? { name: file.name, mime: file.type, content: file } : null;
};
