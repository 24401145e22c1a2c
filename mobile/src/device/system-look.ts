import type { Language } from '@notary/core/wording';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { Appearance as Chosen } from '@/stores/preferences';

export interface SystemLook {
  appearance: Chosen;
  background: string;
  language: Language;
}

/** Makes what the system draws (tab bar, pickers, keyboard) follow the user's choice. */
export function applySystemLook({ appearance, background }: SystemLook): void {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  void setBackgroundColorAsync(background);
}
