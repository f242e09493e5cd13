import type { UploadPurpose } from '@city-market/core/api/uploads';
import { documentPrefix, longestSide } from '@city-market/core/photos';
import { useRef, useState } from 'react';
import { Linking } from 'react-native';
import { request, upload } from '@/services/api';
import { compress } from '@/services/files/compress';
import type { PickedFile } from '@/services/files/pick';
import { serverUrl } from '@/services/server-url';

export interface PendingUpload {
  id: number;
  file: PickedFile;
  progress: number;
  error?: unknown;
}

interface Uploads {
  /** Files that are waiting, on their way, or have failed. */
  pending: PendingUpload[];
  add: (files: PickedFile[]) => Promise<void>;
  retry: (entry: PendingUpload) => Promise<void>;
  drop: (entry: PendingUpload) => void;
}

export function useUploads(purpose: UploadPurpose, onStored: (path: string) => void): Uploads {
  const [pending, setPending] = useState<PendingUpload[]>([]);
  const controllers = useRef<AbortController[]>([]);

  function update(id: number, changes: Partial<PendingUpload>): void {
    setPending((all) => all.map((entry) => (entry.id === id ? { ...entry, ...changes } : entry)));
  }

  function drop({ id }: PendingUpload): void {
    controllers.current[id]?.abort();
    setPending((all) => all.filter((entry) => entry.id !== id));
  }

  async function send(entry: PendingUpload): Promise<void> {
    const signal = controllers.current[entry.id]?.signal;
    update(entry.id, { progress: 0, error: undefined });
    try {
      const { path } = await upload('POST /uploads', {
        query: { purpose },
        file: await compress(entry.file, longestSide[purpose]),
        onProgress: (progress) => update(entry.id, { progress }),
        signal,
      });
      onStored(path);
      drop(entry);
    } catch (error) {
      update(entry.id, { error });
    }
  }

  async function add(files: PickedFile[]): Promise<void> {
    const entries = files.map((file) => {
      const id = controllers.current.push(new AbortController()) - 1;
      return { id, file, progress: 0 };
    });
    setPending((all) => [...all, ...entries]);
    // One at a time keeps the chosen order, and suits a slow connection.
    for (const entry of entries) await send(entry);
  }

  return { pending, add, retry: send, drop };
}

/** Opens a private document in the system's viewer, which cannot send our session. */
export async function openDocument(path: string): Promise<void> {
  const params = { name: path.slice(documentPrefix.length) };
  const link = await request('POST /documents/:name/link', { params });
  await Linking.openURL(serverUrl(link.path));
}
