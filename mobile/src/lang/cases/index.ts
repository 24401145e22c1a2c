import { detail } from './detail';
import { lists } from './lists';
import { pages } from './pages';
import { parties } from './parties';
import { request } from './request';
import { timeline } from './timeline';

export const cases = {
  en: { ...detail.en, ...lists.en, ...pages.en, ...parties.en, ...request.en, ...timeline.en },
  vi: { ...detail.vi, ...lists.vi, ...pages.vi, ...parties.vi, ...request.vi, ...timeline.vi },
};
