import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Photo } from '@/components/ui/photo';
import { Text } from '@/components/ui/text';
import type { PendingUpload } from '@/hooks/uploads';
import { commonMessages } from '@/i18n/messages/common';
import { uploadMessages } from '@/i18n/messages/uploads';
import { useMessages } from '@/i18n/use-messages';
import { describeFailure } from '@/services/api-failure';
import { pdfType } from '@/services/files/pick';

interface PendingRowProps {
  entry: PendingUpload;
  onRetry: () => void;
  onRemove: () => void;
}

export function PendingRow({ entry, onRetry, onRemove }: PendingRowProps): ReactNode {
  const t = useMessages(uploadMessages);
  const common = useMessages(commonMessages);
  const { file, error } = entry;
  const percent = Math.round(entry.progress * 100);
  return (
    <View className="flex-row items-center gap-2 rounded-2xl border border-line p-2">
      <Photo
        path={file.mimeType === pdfType ? null : file.uri}
        icon="document-outline"
        className="h-12 w-12 rounded-xl"
      />
      {error === undefined ? (
        <View className="flex-1 gap-1.5">
          <Text variant="caption" tone="muted">
            {t('uploading')}
          </Text>
          <View
            role="progressbar"
            aria-label={t('uploading')}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            className="h-1.5 flex-row overflow-hidden rounded-full bg-raised"
          >
            <View className="rounded-full bg-brand" style={{ width: `${percent}%` }} />
          </View>
        </View>
      ) : (
        <>
          <View role="alert" className="flex-1">
            <Text variant="label" bold tone="danger">
              {t('failed')}
            </Text>
            <Text variant="caption" tone="muted">
              {describeFailure(error)}
            </Text>
          </View>
          <IconButton icon="refresh" variant="tinted" label={common('retry')} onPress={onRetry} />
        </>
      )}
      <IconButton icon="close" label={common('remove')} onPress={onRemove} />
    </View>
  );
}
