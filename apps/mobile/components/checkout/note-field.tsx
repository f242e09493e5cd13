import { limits } from '@city-market/core/limits';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Card } from '@/components/ui/card';
import { TextField } from '@/components/ui/text-field';
import { orderMessages } from '@/i18n/messages/orders';
import { useMessages } from '@/i18n/use-messages';
import type { ChoiceStore } from './choices';

export function NoteField({ choices }: { choices: ChoiceStore }): ReactElement {
  const t = useMessages(orderMessages);
  const note = useStore(choices, (chosen) => chosen.note);
  return (
    <Card>
      <TextField
        label={t('note')}
        icon="chatbox-ellipses-outline"
        value={note}
        onChangeText={(typed) => choices.setState({ note: typed })}
        maxLength={limits.noteLength}
        optional
      />
    </Card>
  );
}
