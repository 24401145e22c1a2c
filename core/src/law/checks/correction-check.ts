import { maskIdNumber } from '../../formats/person';
import { barred, law, met, type Check } from './check';

/**
 * A correction is spared the warnings about its original and most of the fee. Without this rule it
 * could sell the asset a second time, or alter a deed behind one party's back.
 */
export const sameTransaction: Check = {
  rule: 'correction',
  title: {
    vi: 'Văn bản sửa đổi phải giữ loại giao dịch và có đủ các bên của văn bản gốc',
    en: "A correction must keep the original's kind of transaction and all its parties",
  },
  article: law('52, 53'),
  judge({ corrects, transaction, parties }) {
    if (!corrects) return null;
    if (corrects.transaction !== transaction) {
      return barred(
        'Loại giao dịch đã thay đổi. Giao dịch khác phải lập thành yêu cầu mới.',
        'The kind of transaction has changed. Another transaction needs a new request.',
      );
    }
    const absent = corrects.sides
      .filter(then =>
        parties.every(now => now.idNumber !== then.idNumber || now.capacity !== then.capacity),
      )
      .map(({ idNumber }) => maskIdNumber(idNumber))
      .join(', ');
    return absent
      ? barred(
          `Không còn tham gia với tư cách như trong văn bản gốc: ${absent}.`,
          `No longer a party in the same capacity as in the original: ${absent}.`,
        )
      : met('Có đủ các bên của văn bản gốc.', "All of the original's parties take part.");
  },
};
