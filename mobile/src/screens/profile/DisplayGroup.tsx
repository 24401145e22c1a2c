import type { ReactNode } from 'react';
import { Group, GroupRow, Segmented } from '@/components';
import { useT } from '@/lang';
import { usePreferences } from '@/stores/preferences';
import { LanguageChoice } from './LanguageChoice';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function DisplayGroup(): ReactNode {
  const t = useT();
  return (
    <Group title={t('profile.display')}>
      <GroupRow
        icon="language-outline"
        label={t('profile.language')}
        trailing={<LanguageChoice />}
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
