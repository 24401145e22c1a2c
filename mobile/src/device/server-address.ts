import Constants from 'expo-constants';
import { z } from 'zod';

/** Fixed at build time by NOTARY_API_URL, together with the keys that are pinned for it. */
export const SERVER_ADDRESS = z.string().parse(Constants.expoConfig?.extra?.apiUrl);
