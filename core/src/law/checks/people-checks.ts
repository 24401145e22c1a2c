import { TRANSACTIONS } from '../../cases/transactions';
import type { Transaction } from '../../model';
import type { Day } from '../../time';
import { AGE_OF_MAJORITY } from '../figures';
import { cardDetails, isAssistant, isReady } from '../people';
import { anniversary } from '../retention';
import { barred, confirmedValue, law, met, namesOf, open, unsettled, type Check } from './check';

export const identity: Check = {
  rule: 'identity',
  title: { vi: 'Mọi người tham gia phải được xác thực', en: 'Every party must be verified' },
  article: law('42'),
  judge(facts) {
    const waiting = namesOf(facts.parties.filter(party => !isReady(party)));
    if (waiting) {
      return unsettled(
        `Chưa tham gia hoặc chưa xác thực: ${waiting}.`,
        `Not joined or not verified: ${waiting}.`,
      );
    }
    return met(
      'Đã đối chiếu với cơ sở dữ liệu dân cư.',
      'All were checked against the population database.',
    );
  },
};

export const validCard: Check = {
  rule: 'valid-card',
  title: {
    vi: 'Thẻ căn cước của người ký phải còn hạn',
    en: "The signer's ID card must not have expired",
  },
  article: law('42'),
  judge(facts) {
    const signers = facts.parties.filter(party => !isAssistant(party));
    const whoseExpiry = (is: (expiresOn: Day | null) => boolean): string =>
      namesOf(signers.filter(party => is(cardDetails(facts, party).expiresOn)));
    const expired = whoseExpiry(day => day !== null && day < facts.today);
    if (expired) {
      return barred(
        `Thẻ đã hết hạn: ${expired}. Nếu đã có thẻ mới, hãy thêm ảnh thẻ vào hồ sơ và nhận dạng lại.`,
        `The card has expired: ${expired}. If there is a new one, add its photo as a page and run recognition.`,
      );
    }
    // No card was photographed, its date was unreadable or not copied, or it has no end.
    const unchecked = whoseExpiry(day => day === null);
    return unchecked
      ? open(
          `Hệ thống chưa kiểm tra được thời hạn thẻ căn cước của: ${unchecked}. Hãy xem bản chính thẻ và không cho ký nếu thẻ đã hết hạn.`,
          `The system has not checked the card's expiry for: ${unchecked}. Look at the original card, and do not let them sign if it has expired.`,
        )
      : met('Mọi thẻ đều còn hạn.', 'Every card is in date.');
  },
};

export const age: Check = {
  rule: 'age',
  title: {
    vi: `Người tham gia phải từ đủ ${AGE_OF_MAJORITY} tuổi`,
    en: `Every party must be ${AGE_OF_MAJORITY} or older`,
  },
  article: { vi: 'Bộ luật Dân sự, Điều 20, 21', en: 'Civil Code, articles 20 and 21' },
  judge({ parties, today }) {
    const minors = namesOf(
      parties.filter(
        ({ identity }) => identity && anniversary(identity.dateOfBirth, AGE_OF_MAJORITY) > today,
      ),
    );
    if (minors) {
      return barred(
        `Chưa thành niên: ${minors}. Hệ thống không hỗ trợ ký qua người đại diện.`,
        `Under age: ${minors}. Signing through a legal representative is not supported.`,
      );
    }
    return parties.every(party => party.identity)
      ? met('Mọi người đều đã thành niên.', 'All are of full age.')
      : open('Chờ mọi người tham gia hồ sơ.', 'Waiting for everyone to join.');
  },
};

export const conflict: Check = {
  rule: 'conflict',
  title: {
    vi: 'Công chứng viên không được làm cho chính mình hoặc người thân thích',
    en: 'A notary may not act for themselves or close relatives',
  },
  article: law('9(1)(c)'),
  judge({ parties, notaryIdNumbers, witnessed }) {
    const isParty = (idNumber: string): boolean =>
      parties.some(party => party.idNumber === idNumber);
    if (notaryIdNumbers.length > 0 && notaryIdNumbers.every(isParty)) {
      return barred(
        'Công chứng viên là người tham gia hồ sơ này.',
        'The notary is a party to this case.',
      );
    }
    return witnessed
      ? met(
          'Công chứng viên đã xác nhận không có xung đột lợi ích.',
          'The notary confirmed that there is no conflict of interest.',
        )
      : open(
          'Công chứng viên xác nhận khi chứng kiến việc ký.',
          'The notary confirms this at the witnessed signing.',
        );
  },
};

const DISPOSALS: readonly (Transaction | null)[] = [
  'land_sale',
  'vehicle_sale',
  'gift',
  'mortgage',
];

export const spouse: Check = {
  rule: 'spouse',
  title: {
    vi: 'Định đoạt tài sản chung phải có cả vợ và chồng',
    en: 'Disposing of marital property needs both spouses',
  },
  article: {
    vi: 'Luật Hôn nhân và gia đình, Điều 35(2)',
    en: 'Law on Marriage and Family, article 35(2)',
  },
  judge(facts) {
    if (!facts.transaction || !DISPOSALS.includes(facts.transaction)) return null;
    if (confirmedValue(facts, 'maritalStatement')) {
      return met(
        'Văn bản có lời cam đoan về tình trạng hôn nhân.',
        'The deed carries a marital statement.',
      );
    }
    const [side] = TRANSACTIONS[facts.transaction].sides;
    return facts.parties.filter(party => party.capacity === side).length > 1
      ? met(
          'Bên A có từ hai người. Công chứng viên đối chiếu giấy tờ về hôn nhân.',
          'Side A has two or more people. The notary compares their marriage papers.',
        )
      : open(
          'Bên A chỉ có một người. Hãy thêm vợ hoặc chồng, hoặc ghi tình trạng hôn nhân.',
          'Side A is one person. Add the spouse, or record a marital statement.',
        );
  },
};

export const witness: Check = {
  rule: 'witness',
  title: {
    vi: 'Người làm chứng, phiên dịch không được có quyền lợi liên quan',
    en: 'A witness or interpreter must have no interest in the matter',
  },
  article: law('49'),
  judge({ parties, fields }) {
    const assistants = parties.filter(isAssistant);
    const onPapers = fields
      .filter(({ key }) => /^(?:owner|seller|buyer)\d*\.idNumber$/.test(key))
      .map(field => field.value);
    const interested = namesOf(assistants.filter(party => onPapers.includes(party.idNumber)));
    if (interested) {
      return barred(
        `Có tên là chủ sở hữu, bên bán hoặc bên mua trên giấy tờ: ${interested}.`,
        `Named on the papers as an owner, seller or buyer: ${interested}.`,
      );
    }
    const names = namesOf(assistants);
    return names
      ? met(
          `Cùng ký và có tên trong lời chứng: ${names}.`,
          `They sign too, and the testimony names them: ${names}.`,
        )
      : met(
          'Không có. Hãy thêm nếu có người không đọc, nghe, ký được hoặc không thạo tiếng Việt.',
          'None is named. Add one if a party cannot read, hear or sign, or is not fluent in Vietnamese.',
        );
  },
};
