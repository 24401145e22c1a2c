import { formatFieldValue } from '../../fields';
import { CERTIFICATION_CUTOFF } from '../figures';
import { barred, confirmedValue, decree23, met, open, unsettled, type Check } from './check';
import { identity, validCard } from './people-checks';
import { deadline, originals } from './procedure-checks';

const CUTOFF = CERTIFICATION_CUTOFF.slice(0, 5);

export const requesterIdentity: Check = { ...identity, article: decree23('20, 24') };

export const originalCompared: Check = { ...originals, rule: 'copy', article: decree23('20') };

export const sameDay: Check = {
  ...deadline,
  rule: 'cert-deadline',
  title: {
    vi: `Giải quyết trong ngày, hoặc ngày làm việc tiếp theo nếu nhận sau ${CUTOFF}`,
    en: `Due the same day, or the next working day if received after ${CUTOFF}`,
  },
  article: decree23('7'),
};

export const soundOriginal: Check = {
  rule: 'no-copy',
  title: {
    vi: 'Bản chính phải hợp lệ và được phép sao',
    en: 'The original must be in order and allowed to be copied',
  },
  article: decree23('22'),
  judge(facts) {
    const key = 'originalState';
    const state = confirmedValue(facts, key);
    if (!state)
      return unsettled('Hãy ghi tình trạng bản chính.', 'Record the state of the original.');
    const say = state === 'sound' ? met : barred;
    return say(`${formatFieldValue(key, state, 'vi')}.`, `${formatFieldValue(key, state, 'en')}.`);
  },
};

export const noTransaction: Check = {
  rule: 'no-signature',
  title: {
    vi: 'Giấy tờ không được có nội dung là hợp đồng, giao dịch',
    en: 'The document must not be a contract or transaction',
  },
  article: decree23('25'),
  judge(facts) {
    const nature = confirmedValue(facts, 'documentNature');
    if (!nature)
      return unsettled('Hãy ghi nhận nội dung giấy tờ.', 'Record the nature of the document.');
    return nature === 'statement'
      ? met('Không phải là giao dịch.', 'It is not a transaction.')
      : barred(
          'Giao dịch phải được công chứng theo thủ tục riêng.',
          'A transaction must be notarized instead.',
        );
  },
};

export const signerCard: Check = { ...validCard, article: decree23('25') };

export const inPerson: Check = {
  rule: 'in-person',
  title: { vi: 'Phải ký trước mặt người chứng thực', en: 'The signer must sign in person' },
  article: decree23('24'),
  judge: ({ witnessed }) =>
    witnessed
      ? met('Người ký đã có mặt.', 'The signer has been present.')
      : open('Xác nhận khi chứng kiến việc ký.', 'Confirmed at the witnessed signing.'),
};
