import { useState, type ReactNode } from 'react';
import { countryOptions, languageOptions } from '@/components/locale/options';
import type { IconName } from '@/components/ui/icon';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import type { ChoiceProps } from '@/components/ui/option';
import { OptionSheet } from '@/components/ui/option-sheet';
import { useChangeCountry } from '@/hooks/locale';
import { accountMessages } from '@/i18n/messages/account';
import { localeMessages } from '@/i18n/messages/locale';
import { useMessages } from '@/i18n/use-messages';
import { setAppearance, setLanguage, usePreferences } from '@/stores/preferences';

const appearances = ['system', 'light', 'dark'] as const;

function SettingRow<Value>({
  icon,
  ...choice
}: ChoiceProps<Value> & { icon: IconName; title: string }): ReactNode {
  const [open, setOpen] = useState(false);
  const chosen = choice.options.find((option) => option.value === choice.value);
  return (
    <>
      <ListRow
        icon={icon}
        tint="neutral"
        title={choice.title}
        value={chosen?.label}
        onPress={() => setOpen(true)}
      />
      <OptionSheet open={open} onClose={() => setOpen(false)} {...choice} />
    </>
  );
}

export function SettingsGroup(): ReactNode {
  const t = useMessages(accountMessages);
  const locale = useMessages(localeMessages);
  const { language, country, appearance } = usePreferences();
  const changeCountry = useChangeCountry();
  return (
    <ListGroup title={t('settings')}>
      <SettingRow
        icon="language-outline"
        title={locale('language')}
        value={language}
        options={languageOptions}
        onChange={setLanguage}
      />
      <SettingRow
        icon="earth-outline"
        title={locale('country')}
        value={country}
        options={countryOptions(language)}
        onChange={(chosen) => void changeCountry(chosen)}
      />
      <SettingRow
        icon="contrast-outline"
        title={t('appearance')}
        value={appearance}
        options={appearances.map((value) => ({ value, label: t(`appearance_${value}`) }))}
        onChange={setAppearance}
      />
    </ListGroup>
  );
}
