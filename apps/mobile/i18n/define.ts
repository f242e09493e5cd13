interface PluralMessage {
  en: { zero?: string; one: string; other: string };
  ar: Record<'zero' | 'one' | 'two' | 'few' | 'many' | 'other', string>;
}

export type Message = { en: string; ar: string } | PluralMessage;
export type Messages = Readonly<Record<string, Message>>;

type Wordings<Entry> = Entry extends string ? Entry : Entry[keyof Entry];

type Placeholders<Wording> = Wording extends `${string}{${infer Name}}${infer Rest}`
  ? Name | Placeholders<Rest>
  : never;

/** Both languages count, so a misspelt placeholder in either fails where the message is used. */
type ParameterNames<Entry extends Message> =
  Placeholders<Wordings<Entry['en' | 'ar']>> | (Entry extends PluralMessage ? 'count' : never);

export type MessageArguments<Entry extends Message> = [ParameterNames<Entry>] extends [never]
  ? []
  : [{ [Name in ParameterNames<Entry>]: Name extends 'count' ? number : string | number }];

/** Declares a feature's text. A missing language or Arabic plural form fails the type check. */
export function defineMessages<const Table extends Messages>(messages: Table): Table {
  return messages;
}
