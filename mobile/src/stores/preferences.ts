import type { Language } from '@notary/core/wording';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type Appearance = 'system' | 'light' | 'dark';

interface Preferences {
  appearance: Appearance;
  /** Null follows the device. */
  language: Language | null;
  /** What the server last said of itself, so that a demo stays marked while offline. */
  demo: boolean;
}

/** The only values kept unencrypted. They belong to the device and say nothing of a person. */
export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ appearance: 'system', language: null, demo: false }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
