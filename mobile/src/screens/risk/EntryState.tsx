import type { BlockedEntry } from '@notary/core/contract/risk-blocks';
import { maskIdNumber } from '@notary/core/formats/person';
import type { ReactNode } from 'react';
import { StatusPill, type IconName } from '@/components';
import { useT } from '@/lang';
import type { Tone } from '@/theme';

const STATE_ICONS: Record<BlockedEntry['state'], IconName> = {
  in_force: 'lock-closed',
  expired: 'time',
  released: 'lock-open',
};

export function EntryState({ entry, small }: { entry: BlockedEntry; small?: boolean }): ReactNode {
  const t = useT();
  return (
    <StatusPill
      small={small}
      label={t(`risk.list.state.${entry.state}`)}
      tone={lookOf(entry).tone}
      icon={STATE_ICONS[entry.state]}
    />
  );
}

export function lookOf({ kind, state }: BlockedEntry): { icon: IconName; tone: Tone } {
  const inForce = kind === 'block' ? 'bad' : 'caution';
  return {
    icon: kind === 'block' ? 'ban-outline' : 'warning-outline',
    tone: state === 'in_force' ? inForce : 'neutral',
  };
}

export function titleOf({ assetIds, fullName, idNumber }: BlockedEntry): string {
  return assetIds[0] ?? fullName ?? maskIdNumber(idNumber ?? '');
}
