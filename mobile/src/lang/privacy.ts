import { defineTexts } from './define';

export const privacy = defineTexts({ en: {}, vi: {} });
