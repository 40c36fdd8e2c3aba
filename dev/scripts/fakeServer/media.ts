import type { IncomingMessage } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { checkFileSize, Refusal } from '@shelfround/domain';
import type { FakeRecords } from './records.ts';

/** Everyone may fetch every file, and its type is taken on trust. */
export class FakeMedia {
  private readonly files = new Map<string, Blob>();
  private readonly records: FakeRecords;

  constructor(records: FakeRecords) {
    this.records = records;
  }

  async upload(request: IncomingMessage, isRefusing: boolean): Promise<{ storageKey: string }> {
    const headers = { 'content-type': request.headers['content-type'] ?? '' };
    const form = await new Response(await buffer(request), { headers }).formData();
    const [id, file] = [String(form.get('attachmentId')), form.get('file') as Blob];
    const attachment = this.records.find('attachment', id);
    if (isRefusing) throw new Refusal('refused', 'The fake server is set to refuse files.');
    if (!attachment) throw new Refusal('not_found', 'The attachment is not on the server.', 404);
    checkFileSize(file.size);

    if (!this.files.has(id))
      this.files.set(id, new Blob([file], { type: String(attachment.mime) }));
    this.records.save('attachment', id, { ...attachment, storageKey: id, uploaded: true });
    return { storageKey: id };
  }

  download(storageKey: string): Blob {
    const file = this.files.get(storageKey);
    if (!file) throw new Refusal('not_found', 'This file is not on the server.', 404);
    return file;
  }
}
