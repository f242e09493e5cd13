import type { UploadPurpose } from '@city-market/core/api/uploads';
import { useState, type ReactNode } from 'react';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Tappable } from '@/components/ui/tappable';
import { toast } from '@/components/ui/toast';
import { openDocument } from '@/hooks/uploads';
import { commonMessages } from '@/i18n/messages/common';
import { uploadMessages } from '@/i18n/messages/uploads';
import { useMessages } from '@/i18n/use-messages';
import { StoredFile } from './stored-file';

interface FileTileProps {
  path: string;
  purpose: UploadPurpose;
  position: number;
  isCover?: boolean;
  onMakeCover?: () => void;
  onRemove?: () => void;
}

/** A thumbnail that opens into a large view, with what can be done to the file. */
export function FileTile({
  path,
  purpose,
  position,
  isCover,
  onMakeCover,
  onRemove,
}: FileTileProps): ReactNode {
  const t = useMessages(uploadMessages);
  const common = useMessages(commonMessages);
  const [open, setOpen] = useState(false);
  const name = t(`item_${purpose}`, { position });
  const closeThen = (action: () => void) => (): void => {
    setOpen(false);
    action();
  };
  return (
    <>
      <Tappable label={name} onPress={() => setOpen(true)}>
        <StoredFile path={path} className="h-20 w-20 rounded-2xl border border-line" />
        {isCover && (
          <Badge solid tint="brand" label={t('cover')} className="absolute bottom-1 start-1" />
        )}
      </Tappable>
      <Sheet open={open} onClose={() => setOpen(false)} title={name}>
        <StoredFile whole path={path} className="h-72 rounded-2xl" />
        {purpose === 'document' && (
          <Button
            variant="secondary"
            icon="open-outline"
            label={t('open')}
            onPress={() => void openDocument(path).catch(toast.failure)}
          />
        )}
        {onMakeCover && (
          <Button
            variant="secondary"
            icon="star-outline"
            label={t('makeCover')}
            onPress={closeThen(onMakeCover)}
          />
        )}
        {onRemove && (
          <Button
            variant="dangerOutline"
            icon="trash-outline"
            label={common('remove')}
            onPress={closeThen(onRemove)}
          />
        )}
      </Sheet>
    </>
  );
}
