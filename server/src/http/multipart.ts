import { Refusal, type Fields } from '@shelfround/domain';
import type { FastifyError, FastifyRequest } from 'fastify';

/** A form with one file. Empty fields are left out. */
export async function readForm(
  request: FastifyRequest,
  fileSize: number,
  tooLarge: () => Error,
): Promise<{ fields: Fields; bytes: Buffer }> {
  const fields: Fields = {};
  let bytes: Buffer | undefined;
  try {
    for await (const part of request.parts({ limits: { files: 1, fields: 20, fileSize } })) {
      if (part.type === 'file') bytes = await part.toBuffer();
      else if (part.value !== '') fields[part.fieldname] = part.value;
    }
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw tooLarge();
    const { message, statusCode = 400 } = error as FastifyError;
    throw new Refusal('invalid', `The form cannot be read: ${message}`, statusCode);
  }
  if (!bytes) throw new Refusal('invalid', 'Attach the file as the part named "file".', 400);
  return { fields, bytes };
}
