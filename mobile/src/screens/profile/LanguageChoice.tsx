import type { ReactNode } from 'react';
import { Segmented } from '@/components';
import { useLanguage, useT } from '@/lang';
import { usePreferences } from '@/stores/preferences';

/** Each goes by its own name, so that it is found by someone who cannot read the other. */
const LANGUAGES = [
  { value: 'vi', label: 'Tiếng Việt' },
  { value: 'en', label: 'English' },
] as const;

export function LanguageChoice(): ReactNode {
  const t = useT();
  return (
    <Segmented
      label={t('profile.language')}
      options={LANGUAGES}
      value={useLanguage()}
      onChange={language => usePreferences.setState({ language })}
    />
  );
}
