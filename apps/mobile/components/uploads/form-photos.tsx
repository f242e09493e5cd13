import type { UploadPurpose } from '@city-market/core/api/uploads';
import { limits } from '@city-market/core/limits';
import { getIn, setIn, useFormikContext, type FormikValues } from 'formik';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Field } from '@/components/ui/field';
import { useFormField } from '@/components/ui/form/use-form-field';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { useUploads, type PendingUpload } from '@/hooks/uploads';
import { uploadMessages } from '@/i18n/messages/uploads';
import { useMessages } from '@/i18n/use-messages';
import type { PickedFile } from '@/services/files/pick';
import { FileTile } from './file-tile';
import { PendingRow } from './pending-row';
import { SourceSheet } from './source-sheet';

interface FormPhotosProps {
  /** A field that holds a list of uploaded paths. */
  name: string;
  label?: string;
  hint?: string;
  optional?: boolean;
  purpose?: UploadPurpose;
  max?: number;
}

/** Keeps the form from being saved without a file that the person believes is in it. */
function useHoldWhilePending(name: string, pending: PendingUpload[]): void {
  const t = useMessages(uploadMessages);
  const { registerField, unregisterField, validateForm } = useFormikContext();
  const hasFailure = pending.some((entry) => entry.error !== undefined);
  const objection =
    pending.length > 0 ? t(hasFailure ? 'settleFailed' : 'stillUploading') : undefined;
  useEffect(() => {
    registerField(name, { validate: () => objection });
    void validateForm();
    return () => unregisterField(name);
  }, [name, objection, registerField, unregisterField, validateForm]);
}

export function FormPhotos({
  name,
  label,
  purpose = 'photo',
  max = limits.photos,
  ...field
}: FormPhotosProps): ReactNode {
  const t = useMessages(uploadMessages);
  const { setValues } = useFormikContext<FormikValues>();
  const { value: paths, error, setValue } = useFormField<string[]>(name);
  const [choosing, setChoosing] = useState(false);
  // An upload outlasts the render that began it, so it appends to the list as it is by then.
  const uploads = useUploads(purpose, (path) => {
    void setValues(
      (values) => setIn(values, name, [...(getIn(values, name) as string[]), path]) as FormikValues,
    );
  });
  useHoldWhilePending(name, uploads.pending);

  const room = max - paths.length - uploads.pending.length;
  const hasCover = purpose === 'photo' && paths.length > 1;
  const without = (path: string): string[] => paths.filter((other) => other !== path);

  function add(files: PickedFile[]): void {
    if (files.length > room) toast.info(t('onlySome', { max }));
    void uploads.add(files.slice(0, room));
  }

  return (
    <Field {...field} label={label ?? t(`label_${purpose}`)} error={error}>
      <View className="flex-row flex-wrap gap-2">
        {paths.map((path, index) => (
          <FileTile
            key={path}
            path={path}
            purpose={purpose}
            position={index + 1}
            isCover={hasCover && index === 0}
            onMakeCover={
              hasCover && index > 0 ? () => setValue([path, ...without(path)]) : undefined
            }
            onRemove={() => setValue(without(path))}
          />
        ))}
        {room > 0 && (
          <Tappable
            onPress={() => setChoosing(true)}
            className="min-h-20 w-20 items-center justify-center gap-0.5 rounded-2xl border-2 border-dashed border-brand bg-brand-tint px-1"
          >
            <Icon name="camera-outline" size={24} tone="brand" />
            <Text variant="micro" bold tone="brand" align="center">
              {t(`add_${purpose}`)}
            </Text>
          </Tappable>
        )}
      </View>
      {uploads.pending.map((entry) => (
        <PendingRow
          key={entry.id}
          entry={entry}
          onRetry={() => void uploads.retry(entry)}
          onRemove={() => uploads.drop(entry)}
        />
      ))}
      <SourceSheet
        open={choosing}
        purpose={purpose}
        room={room}
        onPicked={add}
        onClose={() => setChoosing(false)}
      />
    </Field>
  );
}
