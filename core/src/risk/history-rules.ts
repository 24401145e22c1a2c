import { isSealed } from '../cases/status';
import { sameAsset, shareAsset } from '../formats/assets';
import { DAY } from '../time';
import { fillWording, type Wording } from '../wording';
import type { CaseRecord } from './evidence';
import {
  cite,
  citing,
  disposers,
  gives,
  idsOf,
  isSealedTransfer,
  isTransfer,
  nameOf,
  namesOf,
  takes,
  type Rule,
  type Situation,
} from './rule';
import type { Person } from './subject';

export const RESALE_DAYS = 90;
/** A price under this share of the last one is far below it. */
export const LOW_PRICE_SHARE = 0.7;

export const earlierSale: Rule = ({ subject, history }) =>
  history.filter(isSealedTransfer).flatMap(record => {
    const shared = subject.people.flatMap(now => {
      const then = record.subject.people.find(person => person.idNumber === now.idNumber);
      return then ? [{ now, part: partPlayed(now, then) }] : [];
    });
    if (shared.length === 0) return [];
    const parts = {
      vi: shared.map(({ part }) => part.vi).join(' '),
      en: shared.map(({ part }) => part.en).join(' '),
    };
    const wording = fillWording(
      {
        vi: '{parts} Tài sản này đã được chuyển quyền bằng văn bản công chứng ({deed}).',
        en: '{parts} This asset was already transferred by a notarized deed ({deed}).',
      },
      { deed: cite(record), parts },
    );
    const match = [record.id, ...idsOf(shared.map(({ now }) => now))];
    return [{ rule: 'earlier_sale', severity: 'high', match, wording, record }];
  });

const PARTS = {
  sellsAgain: {
    vi: '{name} là bên bán trước đây và nay lại định đoạt tài sản lần nữa.',
    en: '{name} is the earlier seller, selling again.',
  },
  disposesAgain: {
    vi: '{name} đã chuyển quyền tài sản này trước đây và nay lại định đoạt lần nữa.',
    en: '{name} already parted with this asset, and is disposing of it again.',
  },
  resells: {
    vi: '{name} là bên mua trước đây và nay bán lại.',
    en: '{name} is the earlier buyer, reselling.',
  },
  sold: { vi: '{name} là bên bán trước đây.', en: '{name} was the earlier seller.' },
  bought: { vi: '{name} là bên mua trước đây.', en: '{name} was the earlier buyer.' },
  tookPart: {
    vi: '{name} đã tham gia giao dịch trước đây.',
    en: '{name} took part in the earlier sale.',
  },
} satisfies Record<string, Wording>;

function partPlayed(now: Person, then: Person): Wording {
  const selling = now.capacity === 'seller';
  const values = { name: nameOf(now) };
  if (gives(then) && gives(now) && !selling) return fillWording(PARTS.disposesAgain, values);
  if (gives(then)) return fillWording(selling ? PARTS.sellsAgain : PARTS.sold, values);
  if (takes(then)) return fillWording(selling ? PARTS.resells : PARTS.bought, values);
  return fillWording(PARTS.tookPart, values);
}

/** Everyone who acquired the asset last must join in disposing of it. A spouse may join them. */
export const notLastOwner: Rule = situation => {
  const sellers = disposers(situation.subject);
  if (sellers.length === 0) return [];
  return lastTransfers(situation).flatMap(record => {
    const owners = record.subject.people.filter(takes);
    const absent = owners.filter(owner => !idsOf(sellers).includes(owner.idNumber));
    if (absent.length === 0) return [];
    const wording = fillWording(
      absent.length < owners.length
        ? {
            vi: 'Tài sản được chuyển quyền lần cuối ({deed}) cho nhiều người, nhưng hồ sơ này thiếu đồng sở hữu.',
            en: 'The last known transfer of this asset ({deed}) was to several people, and a co-owner is missing here.',
          }
        : {
            vi: '{names} không phải chủ sở hữu gần nhất được biết: tài sản đã chuyển cho người khác ({deed}).',
            en: '{names} is not the last known owner: the asset went to someone else ({deed}).',
          },
      { names: namesOf(sellers), deed: cite(record) },
    );
    const match = [record.id, ...idsOf(sellers)];
    return [{ rule: 'not_last_owner', severity: 'high', match, wording, record }];
  });
};

/** A release is registered with the land office and not notarized, so it cannot be seen here. */
export const earlierMortgage: Rule = ({ history }) =>
  history
    .filter(({ status, subject }) => isSealed(status) && subject.transaction === 'mortgage')
    .map(record => ({
      rule: 'earlier_mortgage',
      severity: 'high',
      match: [record.id],
      record,
      wording: citing(record, {
        vi: 'Hãy kiểm tra việc giải chấp: tài sản này đã được thế chấp ({deed}).',
        en: 'Check for a release: this asset was mortgaged ({deed}).',
      }),
    }));

/** The attorney may have paid for the asset, or may still dispose of it. A transfer ends that. */
export const earlierPower: Rule = ({ subject, history }) => {
  const transfers = history.filter(isSealedTransfer);
  const stillHolds = (power: CaseRecord): boolean =>
    power.subject.assets.some(
      asset =>
        shareAsset([asset], subject.assets) &&
        !transfers.some(
          transfer =>
            history.indexOf(transfer) < history.indexOf(power) &&
            shareAsset([asset], transfer.subject.assets),
        ),
    );
  if (subject.nature !== 'deed') return [];
  return history
    .filter(record => isSealed(record.status) && record.subject.transaction === 'power_of_attorney')
    .filter(stillHolds)
    .map(record => ({
      rule: 'earlier_power',
      severity: 'medium',
      match: [record.id],
      record,
      wording: citing(record, {
        vi: 'Hãy kiểm tra việc ủy quyền đã chấm dứt chưa: tài sản này có trong một hợp đồng ủy quyền ({deed}).',
        en: 'Check whether it has ended: a power of attorney was given over this asset ({deed}).',
      }),
    }));
};

export const signingElsewhere: Rule = ({ history }) =>
  history
    .filter(({ status }) => status === 'awaiting_signatures')
    .map(record => ({
      rule: 'signing_elsewhere',
      severity: 'high',
      match: [record.id],
      record,
      wording: citing(record, {
        vi: 'Một hồ sơ khác về tài sản này đang chờ ký ({deed}).',
        en: 'Another case on this asset is awaiting signatures ({deed}).',
      }),
    }));

export const openCase: Rule = ({ history }) =>
  history
    .filter(({ status }) => !isSealed(status) && status !== 'awaiting_signatures')
    .map(record => ({
      rule: 'open_case',
      severity: 'medium',
      match: [record.id],
      record,
      wording: citing(record, {
        vi: 'Một hồ sơ khác về tài sản này đang được giải quyết ({deed}).',
        en: 'Another case on this asset is open ({deed}).',
      }),
    }));

export const quickResale: Rule = situation => {
  if (!isTransfer(situation.subject)) return [];
  const since = situation.now.getTime() - RESALE_DAYS * DAY;
  return lastTransfers(situation)
    .filter(({ notarizedAt }) => notarizedAt !== null && notarizedAt.getTime() >= since)
    .map(record => ({
      rule: 'quick_resale',
      severity: 'medium',
      match: [record.id],
      record,
      wording: citing(record, {
        vi: `Tài sản này vừa đổi chủ trong vòng ${RESALE_DAYS} ngày qua ({deed}).`,
        en: `This asset changed hands within the last ${RESALE_DAYS} days ({deed}).`,
      }),
    }));
};

/** The earlier price is not told: it may be another office's secret. */
export const lowPrice: Rule = ({ subject, history }) => {
  const { priceVnd, assets, transaction } = subject;
  if (priceVnd === null || !isTransfer(subject) || transaction === 'gift') return [];
  const record = history.find(
    record => isSealedTransfer(record) && record.subject.transaction !== 'gift',
  );
  if (!record?.subject.priceVnd || priceVnd >= record.subject.priceVnd * LOW_PRICE_SHARE) return [];
  // A part of what was sold together rightly costs less than the whole.
  if (!record.subject.assets.every(asset => shareAsset([asset], assets))) return [];
  const wording = citing(record, {
    vi: 'Giá thấp hơn nhiều so với lần bán gần nhất ({deed}).',
    en: 'The price is far below that of the last sale ({deed}).',
  });
  return [{ rule: 'low_price', severity: 'medium', match: [record.id], wording, record }];
};

/** For each asset, the deed by which it last changed hands. */
function lastTransfers({ subject, history }: Situation): CaseRecord[] {
  const transfers = history.filter(isSealedTransfer);
  return subject.assets.flatMap(
    asset =>
      transfers.find(record => record.subject.assets.some(other => sameAsset(asset, other))) ?? [],
  );
}
