import { AwsClient } from 'aws4fetch';
import type { FileStore } from './file-store';

export interface S3Settings {
  /** The bucket's address, in path style or virtual-host style. */
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

const timeoutMs = 12_000;

export function s3Store({ bucketUrl, ...credentials }: S3Settings): FileStore {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 2 });

  /** The object's bytes, or null when the store has no such key. */
  async function send(method: string, key: string, init: RequestInit = {}): Promise<Buffer | null> {
    const url = `${bucketUrl}/${key.split('/').map(encodeURIComponent).join('/')}`;
    const signal = AbortSignal.timeout(timeoutMs);
    const response = await client.fetch(url, { ...init, method, signal });
    const bytes = Buffer.from(await response.arrayBuffer());
    if (response.ok) return bytes;
    if (response.status === 404 && method !== 'PUT') return null;
    throw new Error(`The file store answered ${response.status} to ${method}`);
  }

  return {
    async put(key, bytes, contentType) {
      await send('PUT', key, { body: bytes, headers: { 'content-type': contentType } });
    },
    get: (key) => send('GET', key),
    async delete(key) {
      await send('DELETE', key);
    },
  };
}
