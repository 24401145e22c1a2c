interface Texts {
  [key: string]: string | Texts;
}

/** One area's texts. The compiler refuses a key that only one language has. */
export function defineTexts<T extends Texts>(texts: { en: T; vi: NoInfer<T> }): { en: T; vi: T } {
  return texts;
}
