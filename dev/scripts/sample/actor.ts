import { derivedId, type Fields, type Op, type OpKind, type Tokens } from '@shelfround/domain';
import { HttpClient, makeOp } from '../httpClient.ts';

export type Cast = Record<'admin' | 'supervisor' | 'driver' | 'clerk', Actor> & { reps: Actor[] };

export function sampleId(...parts: (string | number)[]): string {
  return derivedId('sample', ...parts.map(String));
}

/** One user's phone: it queues ops and pictures, and sends them in order. */
export class Actor {
  readonly id: string;
  readonly client: HttpClient;
  private readonly prefix: string;
  private readonly ops: Op[] = [];
  private readonly pictures: { id: string; png: Buffer }[] = [];
  private documents = 0;

  private constructor(url: string, { accessToken, prefix }: Tokens) {
    const claims = Buffer.from(accessToken.split('.')[1] ?? '', 'base64url').toString();
    this.id = (JSON.parse(claims) as { sub: string }).sub;
    this.client = new HttpClient(url, accessToken);
    this.prefix = prefix;
  }

  static async enter(url: string, login: string, password: string): Promise<Actor> {
    const credentials = { login, password, installationId: 'sample', deviceName: 'Work phone' };
    return new Actor(url, await new HttpClient(url).call('POST', '/auth/login', credentials));
  }

  nextNumber(letter: string): string {
    return `${this.prefix}-${letter}${++this.documents}`;
  }

  create(entity: string, payload: Fields): void {
    this.ops.push(sampleOp(entity, 'create', payload));
  }

  /** A record can be updated once. */
  update(entity: string, payload: Fields): void {
    this.ops.push(sampleOp(entity, 'update', payload));
  }

  attach(attachment: Fields & { id: string }, png: Buffer): void {
    this.create('attachment', { ...attachment, mime: 'image/png' });
    this.pictures.push({ id: attachment.id, png });
  }

  async sync(): Promise<void> {
    await this.client.apply(this.ops.splice(0));
    for (const { id, png } of this.pictures.splice(0)) {
      const form = new FormData();
      form.append('attachmentId', id);
      form.append('file', new Blob([new Uint8Array(png)]), 'picture.png');
      await this.client.call('POST', '/media', form);
    }
    await this.client.call('GET', `/sync?limit=1&since=${new Date().toISOString()}`);
  }
}

/** Its id follows from what it does, so that sending it again is a replay. */
export function sampleOp(entity: string, op: OpKind, payload: Fields): Op {
  return {
    ...makeOp(entity, op, payload),
    id: sampleId(entity, op, String(payload.id ?? payload.key)),
  };
}
