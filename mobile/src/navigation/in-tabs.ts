import { createContext } from 'react';

/** True above the tab bar, where a screen has no way back and the bar covers the home indicator. */
export const InTabs = createContext(false);
