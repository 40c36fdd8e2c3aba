import { useDevice } from '@/context/device';
import { useSession } from '@/context/session';

const NAME = 'shelfround-connection.json';

/** Shares the file that Sign-in imports. It holds the server's address and nothing else. */
export function useShareConnection(): () => Promise<void> {
  const { files, share } = useDevice();
  const { serverUrl } = useSession().account;
  return async () => {
    await files.write(NAME, new TextEncoder().encode(JSON.stringify({ serverUrl })));
    const file = await files.open(NAME);
    if (file) await share({ uri: file.uri, name: NAME, mime: 'application/json' });
  };
}
