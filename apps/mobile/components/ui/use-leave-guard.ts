import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { commonMessages } from '@/i18n/messages/common';
import { translator } from '@/i18n/translator';
import { usePreferences } from '@/stores/preferences';
import { confirm } from './confirm';

/** Asks whether typed text may be thrown away. */
export function confirmDiscard(): Promise<boolean> {
  const t = translator(commonMessages, usePreferences.getState().language);
  return confirm({
    title: t('discardTitle'),
    message: t('discardHint'),
    action: t('discard'),
    cancel: t('keepEditing'),
    destructive: true,
  });
}

/** Holds the screen against the back button, gesture and key until the user agrees. */
export function useLeaveGuard(unsaved: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(unsaved, ({ data }) => {
    void confirmDiscard().then((leave) => leave && navigation.dispatch(data.action));
  });
}
