import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands a file on this phone to another app, under a name that people can read. */
export type Share = (file: { uri: string; name: string; mime: string }) => Promise<void>;

export const share: Share = async ({ uri, name, mime }) => {
  const copy = new File(Paths.cache, 'shared', name.replace(/[\\/:*?"<>|%#[\]{}^`]|^\.+/g, '-'));
  copy.create({ intermediates: true, overwrite: true });
  copy.write(await new File(uri).bytes());
  await shareAsync(copy.uri, { mimeType: mime, dialogTitle: name });
};
