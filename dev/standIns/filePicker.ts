import { getDocumentAsync } from 'expo-document-picker';
import type { FilePicker } from '@/services/device/filePicker';

/** The real picker. A browser has no file system, so the content is the browser's own File. */
export const pickFile: FilePicker = async () => {
  const { file, uri = '' } = (await getDocumentAsync({ base64: false })).assets?.[0] ?? {};
  return file ? { name: file.name, mime: file.type, uri, content: file } : null;
};
