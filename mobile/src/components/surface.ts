import { createContext, use } from 'react';
import { useTheme } from '@/theme';

/** What a part lies on. Cards and fields are tinted on a plain ground and white on any other. */
export const Ground = createContext<'plain' | 'tinted'>('plain');

export function useSurfaceColor(): string {
  const { colors } = useTheme();
  return use(Ground) === 'plain' ? colors.card : colors.groupedCard;
}

/** True inside a notice, whose soft ground would swallow a soft button. */
export const InNotice = createContext(false);
