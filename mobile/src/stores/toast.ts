import { create } from 'zustand';
import type { Tone } from '@/theme';

const SHORTEST_MS = 3500;
const READING_MS_PER_CHARACTER = 70;

export const useToast = create<{ shown: { text: string; tone: Tone } | null }>(() => ({
  shown: null,
}));

let timer: ReturnType<typeof setTimeout> | undefined;

export function toast(text: string, tone: Tone = 'good'): void {
  clearTimeout(timer);
  useToast.setState({ shown: { text, tone } });
  timer = setTimeout(dismissToast, Math.max(SHORTEST_MS, text.length * READING_MS_PER_CHARACTER));
}

export function dismissToast(): void {
  useToast.setState({ shown: null });
}
