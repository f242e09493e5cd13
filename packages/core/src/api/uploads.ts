import { z } from 'zod';
import { instant, text } from './fields';
import type { Contract } from './route';

export const uploadPurposes = ['photo', 'document'] as const;
export type UploadPurpose = (typeof uploadPurposes)[number];

/** The `path` that an upload answered with. */
export const uploadPath = text(200);

const fileParams = z.object({ name: text(100) });

export const uploadsContract = {
  'POST /uploads': {
    access: 'user',
    summary: 'Stores a public photo, or a private document (a picture or a PDF)',
    query: z.object({ purpose: z.enum(uploadPurposes) }),
    upload: true,
    reply: z.object({ path: z.string() }),
  },
  'GET /photos/:name': {
    access: 'public',
    summary: 'A photo as WebP. Ending its path in `.card.webp` gives the small size',
    params: fileParams,
  },
  'GET /documents/:name': {
    access: 'user',
    summary: 'A document, for the person who uploaded it and for operators',
    params: fileParams,
  },
  'POST /documents/:name/link': {
    access: 'user',
    summary: 'A five-minute link to a document, for a viewer that cannot send a session',
    params: fileParams,
    reply: z.object({ path: z.string(), expiresAt: instant }),
  },
  'GET /document-links/:name': {
    access: 'public',
    summary: 'The document behind a link',
    params: fileParams,
    query: z.object({ expires: text(20), signature: text(100) }),
  },
} satisfies Contract;
