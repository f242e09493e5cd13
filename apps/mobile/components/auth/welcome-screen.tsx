import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { CountryChoice } from '@/components/locale/country-choice';
import { languageOptions } from '@/components/locale/options';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { HeaderGradient } from '@/components/ui/header';
import { Icon } from '@/components/ui/icon';
import { Screen } from '@/components/ui/screen';
import { Segmented } from '@/components/ui/segmented';
import { Text } from '@/components/ui/text';
import { authMessages } from '@/i18n/messages/auth';
import { commonMessages } from '@/i18n/messages/common';
import { localeMessages } from '@/i18n/messages/locale';
import { useMessages } from '@/i18n/use-messages';
import { markWelcomed, setLanguage, useLanguage, usePreferences } from '@/stores/preferences';
import { Logo } from './logo';
import { openSignIn } from './use-sign-in';

const promises = [
  { icon: 'bicycle-outline', text: 'promiseDelivery' },
  { icon: 'shield-checkmark-outline', text: 'promiseSellers' },
  { icon: 'sparkles-outline', text: 'promisePoints' },
] as const;

function Hero(): ReactNode {
  const t = useMessages(authMessages);
  const common = useMessages(commonMessages);
  // On a short phone the choices below matter more than the promises.
  const roomy = useWindowDimensions().height >= 760;
  return (
    <HeaderGradient className="grow rounded-b-[36px]">
      <View className="grow items-center justify-center gap-1 px-6 py-6">
        <Logo size={roomy ? 132 : 96} />
        <Text heading variant="display" tone="white" align="center">
          {common('appName')}
        </Text>
        <Text tone="white" align="center" className="max-w-72">
          {t('tagline')}
        </Text>
      </View>
      {roomy && (
        <View className="flex-row gap-2 px-4 pb-6">
          {promises.map(({ icon, text }) => (
            <View
              key={text}
              className="flex-1 items-center gap-1.5 rounded-2xl bg-black/15 px-2 py-3"
            >
              <Icon name={icon} size={24} tone="white" />
              <Text variant="caption" bold tone="white" align="center">
                {t(text)}
              </Text>
            </View>
          ))}
        </View>
      )}
    </HeaderGradient>
  );
}

export function WelcomeScreen(): ReactNode {
  const t = useMessages(authMessages);
  const common = useMessages(commonMessages);
  const locale = useMessages(localeMessages);
  const language = useLanguage();
  const welcomed = usePreferences((preferences) => preferences.welcomed);
  if (welcomed) return <Redirect href="/" />;
  const footer = (
    <>
      <Button label={t('browse')} onPress={markWelcomed} />
      <Button label={common('signIn')} variant="secondary" onPress={() => openSignIn()} />
    </>
  );
  return (
    <Screen header={null} footer={footer} contentClassName="gap-4">
      <Hero />
      <View className="gap-3 px-4">
        <Field label={locale('language')}>
          <Segmented
            label={locale('language')}
            value={language}
            options={languageOptions}
            onChange={setLanguage}
          />
        </Field>
        <CountryChoice />
      </View>
    </Screen>
  );
}
