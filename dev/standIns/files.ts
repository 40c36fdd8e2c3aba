import { createStore, del, get, set } from 'idb-keyval';
import { mimeOfFile } from '@shelfround/domain';
import type { Files } from '@/services/device/files';

const folder = createStore('stand-in files', 'media');
const uris = new Map<string, string>();

/** IndexedDB, so that files outlive a reload as they outlive a restart on a phone. */
export const files: Files = {
  write: (name, bytes) => set(name, bytes.slice(), folder),
  async open(name) {
    const bytes = await get<Uint8Array<ArrayBuffer>>(name, folder);
    if (!bytes) return null;
    const content = new File([bytes], name, { type: mimeOfFile({ name, mime: '' }) });
    const uri = uris.get(name) ?? URL.createObjectURL(content);
    uris.set(name, uri);
    return { uri, content };
  },
  remove(name) {
    uris.delete(name);
    return del(name, folder);
  },
  readUri: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
};
