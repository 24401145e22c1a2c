import { isSealed } from '../cases/status';
import type { CaseStatus } from '../model';
import { formatDay, type Day } from '../time';
import { fillWording, type Wording } from '../wording';

/** What a person's erasure does to one case that names them. */
export type CaseFate = 'leave' | 'erase' | 'cancel' | 'retained' | 'shared';

export interface CaseTies {
  status: CaseStatus;
  /** False for someone who was named by another person and never accepted. */
  joined: boolean;
  retainedUntil: Day | null;
  /** Another party still has an account, or a correction of the deed is on file. */
  othersRelyOnIt: boolean;
}

export function fateOfCase(ties: CaseTies, today: Day): CaseFate {
  const { status, joined, retainedUntil, othersRelyOnIt } = ties;
  if (!joined) return 'leave';
  if (!isSealed(status)) return status === 'draft' || status === 'cancelled' ? 'erase' : 'cancel';
  if (retainedUntil !== null && today <= retainedUntil) return 'retained';
  return othersRelyOnIt ? 'shared' : 'erase';
}

/** What keeps an account from being erased. */
export interface Hindrance {
  /** The last day on which the law keeps any of the person's deeds. */
  retainedUntil: Day | null;
  lastManager: boolean;
}

const RETAINED: Wording = {
  vi: 'Pháp luật buộc lưu trữ hồ sơ đã công chứng, chứng thực của bạn đến hết ngày {until}. Tài khoản được giữ lại để bạn vẫn mở được các văn bản này.',
  en: 'The law requires your notarized records to be kept until {until}. Your account stays, so that you can still open them.',
};

const LAST_MANAGER: Wording = {
  vi: 'Bạn là người quản lý duy nhất của tổ chức. Tài khoản được giữ lại cho đến khi có người quản lý khác.',
  en: 'You are the only manager of your office. Your account stays until it has another.',
};

/** Null when nothing keeps the account. */
export function refusalOf({ retainedUntil, lastManager }: Hindrance): Wording | null {
  if (retainedUntil) return fillWording(RETAINED, { until: formatDay(retainedUntil) });
  return lastManager ? LAST_MANAGER : null;
}
