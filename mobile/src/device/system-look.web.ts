import type { SystemLook } from './system-look';

export function applySystemLook({ appearance, background, language }: SystemLook): void {
  const page = document.documentElement;
  page.lang = language;
  page.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
  page.style.backgroundColor = background;
}
