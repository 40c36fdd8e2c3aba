import { Directory, File, Paths } from 'expo-file-system';

/** `uri` can be shown or shared, and `content` appended to a FormData as it is. */
export type OpenFile = { uri: string; content: Blob };

/** Files that must last. They are known by name alone, since their folder can move. */
export type Files = {
  write(name: string, bytes: Uint8Array): Promise<void>;
  /** Null if the file is gone. */
  open(name: string): Promise<OpenFile | null>;
  remove(name: string): Promise<void>;
  /** Reads a passing file, such as one that the camera made. */
  readUri(uri: string): Promise<Uint8Array>;
};

// Not the cache, which the system empties when it likes.
const folder = (): Directory => new Directory(Paths.document, 'media');

export const files: Files = {
  async write(name, bytes) {
    const file = new File(folder(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
  },
  async open(name) {
    const file = new File(folder(), name);
    return file.exists ? { uri: file.uri, content: file } : null;
  },
  async remove(name) {
    const file = new File(folder(), name);
    if (file.exists) file.delete();
  },
  readUri: (uri) => new File(uri).bytes(),
};
