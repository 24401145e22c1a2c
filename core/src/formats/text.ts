const TONE = '[\\u0300\\u0301\\u0303\\u0309\\u0323]';
/** A tone on the first vowel of a final oa, oe or uy: `hòa`, where others write `hoà`. */
const EARLY_TONE = new RegExp(`(?:(o)(${TONE})([ae])|(u)(${TONE})(y))(?![\\p{L}\\p{M}])`, 'gu');

/** Text as it is stored: NFC, without invisible characters, and with a mistyped Ð or ð mended. */
export function cleanText(typed: string): string {
  return typed
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/(?!\n)[\p{Cc}\p{Cf}\p{Cs}]/gu, '')
    .replaceAll('Ð', 'Đ')
    .replaceAll('ð', 'đ')
    .normalize('NFC')
    .trim();
}

export function cleanLine(typed: string): string {
  return cleanText(typed).replace(/\s+/g, ' ');
}

/** Equal for two spellings of one name. It keeps accents: Hùng and Hưng are different people. */
export function nameKey(name: string): string {
  return cleanLine(name)
    .toLowerCase()
    .normalize('NFD')
    .replace(EARLY_TONE, '$1$3$2$4$6$5')
    .normalize('NFC');
}

/** Lower case without accents. For search only, never to decide that two people are one. */
export function foldAccents(text: string): string {
  return cleanLine(text).toLowerCase().normalize('NFD').replace(/\p{M}/gu, '').replaceAll('đ', 'd');
}
