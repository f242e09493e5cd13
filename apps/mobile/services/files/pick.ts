import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

export type FileSource = 'camera' | 'library' | 'files';

export interface PickedFile {
  uri: string;
  mimeType: string;
  /** In a browser only. */
  blob?: Blob;
}

interface Wanted {
  count: number;
  pdf: boolean;
}

export const pdfType = 'application/pdf';

function filesOf({ assets }: Pick<ImagePickerResult, 'assets'>): PickedFile[] {
  return (assets ?? []).map(({ uri, mimeType = 'image/jpeg', file }) => ({
    uri,
    mimeType,
    blob: file,
  }));
}

const pickers: Record<FileSource, (wanted: Wanted) => Promise<PickedFile[] | 'denied'>> = {
  async camera() {
    const { granted } = await requestCameraPermissionsAsync();
    return granted ? filesOf(await launchCameraAsync({ mediaTypes: 'images' })) : 'denied';
  },
  // The system's picker hands over only what was chosen, so there is no permission to ask first.
  async library({ count }) {
    const several = { allowsMultipleSelection: count > 1, selectionLimit: count };
    return filesOf(await launchImageLibraryAsync({ mediaTypes: 'images', ...several }));
  },
  async files({ count, pdf }) {
    const type = pdf ? ['image/*', pdfType] : ['image/*'];
    const { assets } = await getDocumentAsync({ type, multiple: count > 1, base64: false });
    return (assets ?? []).map(({ uri, mimeType = '', file }) => ({ uri, mimeType, blob: file }));
  },
};

/** Empty when the person backs out. A source that cannot open counts as denied. */
export function pickFiles(source: FileSource, wanted: Wanted): Promise<PickedFile[] | 'denied'> {
  return pickers[source](wanted).catch(() => 'denied' as const);
}
