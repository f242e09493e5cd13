import type { FastifyRequest } from 'fastify';
import { ApiError, invalidFields } from './api-error';

/** The form reader reports a malformed or interrupted form as an error without a status. */
function refuseBrokenForm(error: { statusCode?: number }): never {
  throw error.statusCode === 413 ? new ApiError('too_large') : invalidFields({ file: 'invalid' });
}

/** The bytes of a multipart request's `file` field. */
export async function uploadedFile(request: FastifyRequest): Promise<Buffer> {
  const part = request.isMultipart() ? await request.file().catch(refuseBrokenForm) : undefined;
  if (part?.fieldname !== 'file') {
    part?.file.resume();
    throw invalidFields({ file: 'required' });
  }
  const bytes = await part.toBuffer().catch(refuseBrokenForm);
  // `toBuffer` misses a limit that is reached after its last chunk, and gives the file cut short.
  if (part.file.truncated) throw new ApiError('too_large');
  return bytes;
}
