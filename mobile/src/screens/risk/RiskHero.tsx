import type { RiskReport } from '@notary/core/contract/risk';
import { needsJustification } from '@notary/core/risk/assess-risk';
import { formatInstant } from '@notary/core/time';
import type { ReactNode } from 'react';
import { Hero, StatusPill, type IconName } from '@/components';
import { useT } from '@/lang';
import type { Tone } from '@/theme';

export function RiskHero({ report: { check, warnings } }: { report: RiskReport }): ReactNode {
  const t = useT();
  if (!check) {
    return (
      <Hero icon="shield-outline" title={t('risk.title')}>
        <StatusPill label={t('risk.unchecked')} tone="neutral" icon="time" />
      </Hero>
    );
  }

  const open = warnings.filter(needsJustification).length;
  const verdict = (): [label: string, tone: Tone, icon: IconName] => {
    if (check.outdated) return [t('risk.outdated'), 'caution', 'time'];
    if (warnings.some(({ rule }) => rule === 'official_block'))
      return [t('risk.barred'), 'bad', 'ban'];
    if (open > 0) return [t('risk.toJustify', { count: open }), 'bad', 'alert-circle'];
    if (warnings.length > 0) return [t('risk.answered'), 'caution', 'checkmark-circle'];
    return [t('risk.clear'), 'good', 'checkmark-circle'];
  };
  const [label, tone, icon] = verdict();
  return (
    <Hero
      icon={tone === 'good' ? 'shield-checkmark-outline' : 'shield-half-outline'}
      tone={tone}
      title={warnings.length > 0 ? t('risk.count', { count: warnings.length }) : t('risk.none')}
      subtitle={t('risk.checkedAt', { at: formatInstant(new Date(check.at)) })}
    >
      <StatusPill label={label} tone={tone} icon={icon} />
    </Hero>
  );
}
