import type { Language } from '@city-market/core/language';
import { formatNumber } from '@city-market/core/numbers';
import { I18n, useMakePlural as pluralRule } from 'i18n-js';
import { ar } from 'make-plural';
import { isolateForeign } from './bidi';
import type { Message, MessageArguments, Messages } from './define';

export type Translate<Table extends Messages> = <Key extends keyof Table>(
  key: Key,
  ...parameters: MessageArguments<Table[Key]>
) => string;

type Values = Readonly<Record<string, string | number>>;

const i18n = new I18n({}, { placeholder: /\{(\w+)\}/gm });
i18n.pluralization.register('ar', pluralRule({ pluralizer: ar }));

function chooseWording(message: Message, language: Language, count: number): string {
  const wording: string | Partial<Record<string, string>> = message[language];
  if (typeof wording === 'string') return wording;
  const forms = i18n.pluralization.get(language)(i18n, count);
  return forms.map((form) => wording[form]).find((text) => text !== undefined) ?? '';
}

function present(values: Values, language: Language): Values {
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      typeof value === 'number' ? formatNumber(value) : isolateForeign(value, language),
    ]),
  );
}

/** Words one feature's messages. The language is an argument, never hidden global state. */
export function translator<Table extends Messages>(
  messages: Table,
  language: Language,
): Translate<Table> {
  return (key, ...parameters) => {
    const values: Values = parameters[0] ?? {};
    const wording = chooseWording(messages[key] as Message, language, Number(values.count));
    return i18n.interpolate(i18n, wording, present(values, language));
  };
}
