import type { ReactNode } from 'react';
import { Group, GroupRow, Segmented } from '@/components';
import { useLanguage, useT } from '@/lang';
import { usePreferences } from '@/stores/preferences';

/** Each in its own words, so that it can be found from the other. */
const LANGUAGES = [
  { value: 'vi', label: 'Tiếng Việt' },
  { value: 'en', label: 'English' },
] as const;

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function DisplayGroup(): ReactNode {
  const t = useT();
  return (
    <Group title={t('profile.display')}>
      <GroupRow
        icon="language-outline"
        label={t('profile.language')}
        trailing={
          <Segmented
            label={t('profile.language')}
            options={LANGUAGES}
            value={useLanguage()}
            onChange={language => usePreferences.setState({ language })}
          />
        }
      />
      <GroupRow
        icon="contrast-outline"
        label={t('profile.appearance')}
        trailing={
          <Segmented
            label={t('profile.appearance')}
            options={APPEARANCES.map(value => ({ value, label: t(`profile.${value}`) }))}
            value={usePreferences(({ appearance }) => appearance)}
            onChange={appearance => usePreferences.setState({ appearance })}
          />
        }
      />
    </Group>
  );
}
