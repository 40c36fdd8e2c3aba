import { useDevice } from '@/context/device';

type NewFile = { name: string; mime: string; bytes: Uint8Array };

/** Hands a file that was just made to another app, and keeps no copy of its own. */
export function useShareFile(): (file: NewFile) => Promise<void> {
  const { files, share } = useDevice();
  return async ({ name, mime, bytes }) => {
    await files.write(name, bytes);
    try {
      const file = await files.open(name);
      if (file) await share({ uri: file.uri, name, mime });
    } finally {
      await files.remove(name);
    }
  };
}
