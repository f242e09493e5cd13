import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { create } from 'zustand';
import { commonMessages } from '@/i18n/messages/common';
import { useMessages } from '@/i18n/use-messages';
import { shadows } from '@/theme/layout';
import { Button } from './button';
import type { IconName } from './icon';
import { IconDisc } from './icon-disc';
import { Scrim } from './scrim';
import { Text } from './text';

interface Question {
  title: string;
  message?: string;
  /** The label of the button that goes ahead. */
  action: string;
  cancel?: string;
  destructive?: boolean;
  icon?: IconName;
}

const useAsked = create<{ question?: Question; resolve?: (agreed: boolean) => void }>(() => ({}));

function answer(agreed: boolean): void {
  useAsked.getState().resolve?.(agreed);
  useAsked.setState({}, true);
}

/** Asks the user, and says whether they agreed. */
export function confirm(question: Question): Promise<boolean> {
  answer(false);
  return new Promise((resolve) => useAsked.setState({ question, resolve }));
}

export function ConfirmDialog(): ReactNode {
  const t = useMessages(commonMessages);
  const question = useAsked((asked) => asked.question);
  if (!question) return null;
  const { title, message, action, cancel = t('cancel'), destructive } = question;
  const icon = question.icon ?? (destructive ? 'warning-outline' : 'checkmark-circle-outline');
  return (
    <Scrim label={title} onClose={() => answer(false)} className="justify-center p-6">
      <View className="shrink rounded-3xl bg-card" style={shadows.dialog}>
        <ScrollView bounces={false} contentContainerClassName="gap-5 p-6 pb-3">
          <View className="items-center gap-2">
            <IconDisc name={icon} tint={destructive ? 'danger' : 'brand'} size={52} />
            <Text heading variant="heading" align="center">
              {title}
            </Text>
            {message ? (
              <Text tone="muted" align="center">
                {message}
              </Text>
            ) : null}
          </View>
          <View className="gap-1">
            <Button
              label={action}
              variant={destructive ? 'danger' : 'primary'}
              onPress={() => answer(true)}
            />
            <Button label={cancel} variant="ghost" onPress={() => answer(false)} />
          </View>
        </ScrollView>
      </View>
    </Scrim>
  );
}
