/**
 * An uploaded photo's path is its full-size address, `/api/photos/ID.HASH.webp`, where HASH is a
 * ThumbHash. So a list shows a photo from the path alone, with no lookup.
 */
export interface Photo {
  fullPath: string;
  cardPath: string;
  /** In standard base64, as image views take it. */
  thumbhash: string;
}

export const photoPrefix = '/api/photos/';
export const documentPrefix = '/api/documents/';

/** In pixels. A document is kept larger, so that small print stays legible. */
export const longestSide = { photo: 1600, document: 2400 } as const;

export function photoOf(path: string): Photo {
  const hash = path.split('.')[1] ?? '';
  const base64 = hash.replace(/-/g, '+').replace(/_/g, '/');
  return {
    fullPath: path,
    cardPath: path.replace(/\.webp$/, '.card.webp'),
    thumbhash: base64.padEnd(Math.ceil(base64.length / 4) * 4, '='),
  };
}

export function isPdf(path: string): boolean {
  return path.endsWith('.pdf');
}
