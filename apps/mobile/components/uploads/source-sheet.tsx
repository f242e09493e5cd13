import type { UploadPurpose } from '@city-market/core/api/uploads';
import { useState, type ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { uploadMessages } from '@/i18n/messages/uploads';
import { useMessages } from '@/i18n/use-messages';
import { pickFiles, type FileSource, type PickedFile } from '@/services/files/pick';

interface SourceSheetProps {
  open: boolean;
  purpose: UploadPurpose;
  /** How many more files fit. */
  room: number;
  onPicked: (files: PickedFile[]) => void;
  onClose: () => void;
}

/** Stays open under the picker, so that after a denial the other sources are still at hand. */
export function SourceSheet({
  open,
  purpose,
  room,
  onPicked,
  onClose,
}: SourceSheetProps): ReactNode {
  const t = useMessages(uploadMessages);
  const [denied, setDenied] = useState<FileSource>();

  async function pick(source: FileSource): Promise<void> {
    const files = await pickFiles(source, { count: room, pdf: purpose === 'document' });
    setDenied(files === 'denied' ? source : undefined);
    if (files === 'denied' || files.length === 0) return;
    onClose();
    onPicked(files);
  }

  const settings = { label: t('openSettings'), onPress: () => void Linking.openSettings() };
  const hasSettings = denied === 'camera' && Platform.OS !== 'web';
  return (
    <Sheet open={open} onClose={onClose} title={t(`add_${purpose}`)}>
      {denied && (
        <Notice action={hasSettings ? settings : undefined}>{t(`denied_${denied}`)}</Notice>
      )}
      <ListGroup>
        <ListRow
          icon="camera"
          title={t('camera')}
          subtitle={t('cameraHint')}
          onPress={() => void pick('camera')}
        />
        <ListRow
          icon="images"
          tint="info"
          title={t('library')}
          subtitle={t('libraryHint')}
          onPress={() => void pick('library')}
        />
        <ListRow
          icon="folder-open"
          tint="accent"
          title={t('files')}
          subtitle={t(`filesHint_${purpose}`)}
          onPress={() => void pick('files')}
        />
      </ListGroup>
    </Sheet>
  );
}
