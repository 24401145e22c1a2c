import { DAY, HOUR, MINUTE, SECOND } from '@notary/core/time';
import { useT } from '@/lang';

/** Writes a mean to the minute, such as `2 d 3 h 15 min`, and a dash when there is none. */
export function useDuration(): (milliseconds: number | null) => string {
  const t = useT();
  return milliseconds => {
    if (milliseconds === null) return '–';
    if (milliseconds < MINUTE)
      return t('statistics.seconds', { count: Math.round(milliseconds / SECOND) });
    const rounded = Math.round(milliseconds / MINUTE) * MINUTE;
    const parts = [
      ['days', Math.floor(rounded / DAY)],
      ['hours', Math.floor((rounded % DAY) / HOUR)],
      ['minutes', (rounded % HOUR) / MINUTE],
    ] as const;
    return parts
      .filter(([, count]) => count > 0)
      .map(([unit, count]) => t(`statistics.${unit}`, { count }))
      .join(' ');
  };
}
