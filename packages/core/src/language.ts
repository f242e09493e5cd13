export const languages = ['ar', 'en'] as const;
export type Language = (typeof languages)[number];

/** One text in every language the product speaks. */
export type Localised = Readonly<Record<Language, string>>;
