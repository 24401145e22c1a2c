import { radius } from '@/theme';

export const PHOTO_STYLE = { width: '100%', aspectRatio: 4 / 3, borderRadius: radius.row } as const;
