import type { Language } from '@notary/core/wording';
import { alerts } from './alerts';
import { cases } from './cases';
import { common } from './common';
import { demo } from './demo';
import { drafting } from './drafting';
import { identity } from './identity';
import { model } from './model';
import { privacy } from './privacy';
import { profile } from './profile';
import { risk } from './risk';
import { shell } from './shell';
import { signing } from './signing';
import { staff } from './staff';
import { statistics } from './statistics';
import { sync } from './sync';
import { verify } from './verify';
import { workspace } from './workspace';

const AREAS = {
  alerts,
  cases,
  common,
  demo,
  drafting,
  identity,
  model,
  privacy,
  profile,
  risk,
  shell,
  signing,
  staff,
  statistics,
  sync,
  verify,
  workspace,
};

export type AllTexts = { [Area in keyof typeof AREAS]: (typeof AREAS)[Area]['en'] };

export function textsIn(language: Language): Record<string, object> {
  return Object.fromEntries(Object.entries(AREAS).map(([area, texts]) => [area, texts[language]]));
}
