import { documentPrefix, photoPrefix } from '@city-market/core/photos';
import { eq } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Context } from '../../platform/context';
import { ApiError, found } from '../../platform/http/api-error';
import { route, type Route, type Viewer } from '../../platform/http/route';
import { uploadedFile } from '../../platform/http/uploaded-file';
import { assertUploadAllowance, contentTypeOf, fileKey, storeUpload } from './storage';
import { uploads } from './tables';

const photoName = /^[\da-f-]{36}\.[\w-]+(\.card)?\.webp$/;
const linkLifeMs = 5 * 60 * 1000;

const forever = 'public, max-age=31536000, immutable';
const never = 'private, no-store';

async function sendFile(
  context: Context,
  reply: FastifyReply,
  path: string,
  caching: string,
): Promise<Buffer> {
  const bytes = found(await context.files.get(fileKey(path)));
  void reply.type(contentTypeOf(path)).header('cache-control', caching);
  return bytes;
}

async function readableDocument(context: Context, viewer: Viewer, name: string): Promise<string> {
  const path = documentPrefix + name;
  const [upload] = await context.db.select().from(uploads).where(eq(uploads.path, path));
  const mayRead = upload && (upload.ownerId === viewer.id || viewer.role === 'operator');
  if (!mayRead) throw new ApiError('not_found');
  return path;
}

function signLink(context: Context, name: string, expires: string): Buffer {
  const subject = JSON.stringify(['document link', name, expires]);
  return createHmac('sha256', context.settings.secret).update(subject).digest();
}

export const uploadRoutes: Route[] = [
  route('POST /uploads', async ({ context, viewer, query, request }) => {
    await assertUploadAllowance(context, viewer.id);
    const bytes = await uploadedFile(request);
    return { path: await storeUpload(context, viewer.id, query.purpose, bytes) };
  }),

  route('GET /photos/:name', ({ context, params, reply }) => {
    if (!photoName.test(params.name)) throw new ApiError('not_found');
    return sendFile(context, reply, photoPrefix + params.name, forever);
  }),

  route('GET /documents/:name', async ({ context, viewer, params, reply }) =>
    sendFile(context, reply, await readableDocument(context, viewer, params.name), never),
  ),

  route('POST /documents/:name/link', async ({ context, viewer, params }) => {
    await readableDocument(context, viewer, params.name);
    const expires = context.clock.now().getTime() + linkLifeMs;
    const signature = signLink(context, params.name, String(expires)).toString('base64url');
    return {
      path: `/api/document-links/${params.name}?expires=${expires}&signature=${signature}`,
      expiresAt: new Date(expires),
    };
  }),

  route('GET /document-links/:name', ({ context, params, query, reply }) => {
    const expected = signLink(context, params.name, query.expires);
    const given = Buffer.from(query.signature, 'base64url');
    const genuine = given.length === expected.length && timingSafeEqual(given, expected);
    const fresh = Number(query.expires) > context.clock.now().getTime();
    if (!genuine || !fresh) throw new ApiError('not_found');
    return sendFile(context, reply, documentPrefix + params.name, never);
  }),
];
