import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** `content` can be read, or appended to a FormData as it is. */
export type PickedFile = { name: string; mime: string; uri: string; content: Blob };

/** Gives null if the user cancels. */
export type FilePicker = () => Promise<PickedFile | null>;

export const pickFile: FilePicker = async () => {
  // No filter by type: file providers label CSV and JSON in too many ways.
  const asset = (await getDocumentAsync()).assets?.[0];
  return asset
    ? { name: asset.name, mime: asset.mimeType ?? '', uri: asset.uri, content: new File(asset.uri) }
    : null;
};
