import { z } from 'zod';

export const Language = z.enum(['vi', 'en']);
export type Language = z.infer<typeof Language>;

/** One text in both languages. `{name}` marks a value to fill in. */
export const Wording = z.object({ vi: z.string(), en: z.string() });
export type Wording = z.infer<typeof Wording>;

export const WordingValues = z.record(z.string(), z.union([z.string(), z.number(), Wording]));
export type WordingValues = z.infer<typeof WordingValues>;

export function fillWording(wording: Wording, values: WordingValues = {}): Wording {
  const fill = (language: Language): string =>
    wording[language].replace(/\{(\w+)\}/g, (mark, name: string) => {
      const value = values[name] ?? mark;
      return typeof value === 'object' ? value[language] : String(value);
    });
  return { vi: fill('vi'), en: fill('en') };
}
