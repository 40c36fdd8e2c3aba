import { useSession } from '@/context/session';
import { withQuery, type QueryValues } from '@/services/core/api';
import { Unreachable } from '@/services/core/http';
import { FILE_TIMEOUT_MS } from '@/services/entities/imports';
import { useShareFile } from '../core/useShareFile';

const CSV = 'text/csv';

async function readCsv(response: Response): Promise<Uint8Array> {
  if (!response.headers.get('content-type')?.includes(CSV)) throw new Unreachable('foreign');
  return new Uint8Array(await response.arrayBuffer());
}

/** Fetches a CSV file from the server, and hands it to another app. */
export function useShareCsv(): (name: string, path: string, query?: QueryValues) => Promise<void> {
  const { api } = useSession();
  const shareFile = useShareFile();
  return async (name, path, query) => {
    const bytes = await api.request({
      method: 'GET',
      path: withQuery(path, query),
      timeoutMs: FILE_TIMEOUT_MS,
      read: readCsv,
    });
    await shareFile({ name: `${name}.csv`, mime: CSV, bytes });
  };
}
