import type { UploadPurpose } from '@city-market/core/api/uploads';
import { documentPrefix, isPdf, photoOf, photoPrefix } from '@city-market/core/photos';
import { and, eq, gt, inArray } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import { schedule, type DeadlineHandler } from '../../platform/deadlines/schedule';
import type { Work } from '../../platform/database/transaction';
import { ApiError, invalidFields } from '../../platform/http/api-error';
import { encodeDocumentPicture, encodePhoto } from './images';
import { inTurn } from './in-turn';
import { uploads } from './tables';

const uploadsPerDay = 2_000;
const dayMs = 24 * 60 * 60 * 1000;

export function fileKey(path: string): string {
  return path.slice('/api/'.length);
}

export function contentTypeOf(path: string): string {
  return isPdf(path) ? 'application/pdf' : 'image/webp';
}

function put(context: Context, path: string, bytes: Buffer): Promise<void> {
  return context.files.put(fileKey(path), bytes, contentTypeOf(path));
}

async function storePhoto(context: Context, bytes: Buffer): Promise<string> {
  const { full, card, thumbhash } = await inTurn(() => encodePhoto(bytes));
  const path = `${photoPrefix}${randomUUID()}.${Buffer.from(thumbhash).toString('base64url')}.webp`;
  await Promise.all([put(context, path, full), put(context, photoOf(path).cardPath, card)]);
  return path;
}

async function storeDocument(context: Context, bytes: Buffer): Promise<string> {
  const pdf = bytes.subarray(0, 5).toString('latin1') === '%PDF-';
  const path = `${documentPrefix}${randomUUID()}.${pdf ? 'pdf' : 'webp'}`;
  await put(context, path, pdf ? bytes : await inTurn(() => encodeDocumentPicture(bytes)));
  return path;
}

/** Stores a file by what its bytes are, whatever its name or declared type, and gives its path. */
export async function storeUpload(
  context: Context,
  ownerId: string,
  purpose: UploadPurpose,
  bytes: Buffer,
): Promise<string> {
  const path = await (purpose === 'photo' ? storePhoto : storeDocument)(context, bytes);
  await context.db
    .insert(uploads)
    .values({ path, ownerId, purpose, createdAt: context.clock.now() });
  return path;
}

/** Keeps one account from filling the file store. */
export async function assertUploadAllowance(context: Context, ownerId: string): Promise<void> {
  const since = new Date(context.clock.now().getTime() - dayMs);
  const recent = and(eq(uploads.ownerId, ownerId), gt(uploads.createdAt, since));
  if ((await context.db.$count(uploads, recent)) >= uploadsPerDay) throw new ApiError('too_fast');
}

/** Refuses paths that this person did not upload for this purpose, naming `field` as at fault. */
export async function assertOwnUploads(
  db: Database,
  ownerId: string,
  purpose: UploadPurpose,
  paths: string[],
  field: string,
): Promise<void> {
  if (paths.length === 0) return;
  const owned = await db.$count(
    uploads,
    and(inArray(uploads.path, paths), eq(uploads.ownerId, ownerId), eq(uploads.purpose, purpose)),
  );
  if (owned < new Set(paths).size) throw invalidFields({ [field]: 'unknown_upload' });
}

/** A deadline, so that the files still go if the store is down or the server stops midway. */
export const documentErasure: DeadlineHandler = {
  kind: 'erase_documents',
  async run(context, ownerId) {
    const theirs = and(eq(uploads.ownerId, ownerId), eq(uploads.purpose, 'document'));
    for (const { path } of await context.db.select().from(uploads).where(theirs)) {
      await context.files.delete(fileKey(path));
      await context.db.delete(uploads).where(eq(uploads.path, path));
    }
  },
};

export async function scheduleDocumentErasure(work: Work, ownerId: string): Promise<void> {
  await schedule(work, { kind: documentErasure.kind, subjectId: ownerId, dueAt: work.now });
}
