import { Refusal } from '@shelfround/domain';

/** A refusal for want of something. The op is judged again when another op provides `key`. */
export class Waiting extends Refusal {
  constructor(
    readonly key: string,
    code: string,
    message: string,
  ) {
    super(code, message, 409);
  }
}

/** Creating a record provides its id. */
export function missingRecord(table: string, id: string): Waiting {
  return new Waiting(
    id,
    'missing_record',
    `The ${table.replaceAll('_', ' ')} is not on the server.`,
  );
}
