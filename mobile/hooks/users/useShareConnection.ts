import { useSession } from '@/context/session';
import { useShareFile } from '../core/useShareFile';

const NAME = 'shelfround-connection.json';

/** Shares the file that Sign-in imports. It holds the server's address and nothing else. */
export function useShareConnection(): () => Promise<void> {
  const shareFile = useShareFile();
  const { serverUrl } = useSession().account;
  return () =>
    shareFile({
      name: NAME,
      mime: 'application/json',
      bytes: new TextEncoder().encode(JSON.stringify({ serverUrl })),
    });
}
