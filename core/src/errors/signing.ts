import type { ErrorTable } from './define';

export const signingErrors = {
  pin_invalid: { status: 400, vi: 'Mã PIN gồm 6 chữ số.', en: 'A PIN has 6 digits.' },
  pin_repeats: {
    status: 400,
    vi: 'Mã PIN lặp lại chữ số nên dễ đoán. Hãy chọn mã khác.',
    en: 'Repeated digits are easy to guess. Choose another PIN.',
  },
  pin_is_run: {
    status: 400,
    vi: 'Dãy số liên tiếp rất dễ đoán. Hãy chọn mã khác.',
    en: 'A run of digits is easy to guess. Choose another PIN.',
  },
  pin_is_birth_date: {
    status: 400,
    vi: 'Không dùng ngày sinh làm mã PIN. Hãy chọn mã khác.',
    en: 'Your date of birth is easy to guess. Choose another PIN.',
  },
  pin_wrong: {
    status: 403,
    vi: 'Mã PIN không đúng. Còn {triesLeft} lần thử.',
    en: 'Wrong PIN. Tries left: {triesLeft}.',
  },
  pin_locked: {
    status: 423,
    vi: 'Nhập sai mã PIN 3 lần nên chức năng ký bị khóa 15 phút.',
    en: 'After 3 wrong PINs, signing is locked for 15 minutes.',
  },
  pin_not_set: {
    status: 409,
    vi: 'Hãy đặt mã PIN ký số trước.',
    en: 'Choose a signing PIN first.',
  },
  pin_already_set: {
    status: 409,
    vi: 'Bạn đã có mã PIN ký số. Hãy đổi hoặc đặt lại mã.',
    en: 'You already have a signing PIN. Change it or reset it.',
  },
  pin_reset_mismatch: {
    status: 403,
    vi: 'Ảnh khuôn mặt không khớp nên mã PIN chưa được đặt lại. Hãy lấy mã mới rồi chụp lại.',
    en: 'The selfie did not match, so your PIN is unchanged. Get a new code and try again.',
  },
  pin_reset_unavailable: {
    status: 503,
    vi: 'Cơ sở dữ liệu dân cư đang gián đoạn nên mã PIN chưa được đặt lại. Hãy thử lại sau.',
    en: 'The population database is unavailable, so your PIN is unchanged. Try again later.',
  },
  still_retained: {
    status: 409,
    vi: 'Theo quy định, hồ sơ này phải được lưu trữ đến hết ngày {until}.',
    en: 'The law keeps this file until {until}.',
  },
  certificate_expired: {
    status: 409,
    vi: 'Chứng thư chữ ký số của bạn đã hết hạn. Hãy gia hạn trước khi ký.',
    en: 'Your certificate has expired. Renew it before you sign.',
  },
  certificate_revoked: {
    status: 409,
    vi: 'Chứng thư chữ ký số của bạn đã bị thu hồi. Hãy đặt lại mã PIN để được cấp chứng thư mới.',
    en: 'Your certificate is revoked. Reset your PIN to get a new one.',
  },
  authority_expired: {
    status: 503,
    vi: 'Chứng thư của tổ chức cấp đã hết hạn hoặc bị thu hồi. Hãy báo cho đơn vị vận hành.',
    en: "The issuing authority's certificate has expired or is revoked. Tell the operator.",
  },
  revocation_lists_failed: {
    status: 503,
    vi: 'Không tải được danh sách chứng thư bị thu hồi nên văn bản chưa được ký. Vui lòng thử lại.',
    en: 'A revocation list could not be fetched, so nothing was signed. Please try again.',
  },
  not_witnessed: {
    status: 409,
    vi: 'Hãy gặp công chứng viên để ký. Việc ký phải diễn ra trước mặt công chứng viên.',
    en: 'See the notary to sign. The law requires that you sign in their presence.',
  },
  witness_photo_required: {
    status: 400,
    vi: 'Cần ảnh chụp người ký cùng công chứng viên.',
    en: 'A photo of the signers with the notary is required.',
  },
  witness_photo_old: {
    status: 400,
    vi: 'Ảnh phải được chụp tại buổi ký này. Hãy chụp lại.',
    en: 'The photo must be from this signing. Take it again.',
  },
  nobody_present: {
    status: 400,
    vi: 'Hãy chọn những người đang có mặt.',
    en: 'Tick the people who are present.',
  },
  parties_all_signed: {
    status: 409,
    vi: 'Tất cả các bên đã ký.',
    en: 'Every party has signed.',
  },
  parties_unsigned: {
    status: 409,
    vi: 'Công chứng viên ký sau cùng, khi tất cả các bên đã ký.',
    en: 'The notary signs last, once every party has signed.',
  },
  already_signed: { status: 409, vi: 'Bạn đã ký văn bản này.', en: 'You have signed this.' },
  content_changed: {
    status: 409,
    vi: 'Văn bản cần ký không phải bản bạn vừa đọc. Hãy mở lại và đọc lại.',
    en: 'The document to sign is not the one that you read. Open it and read it again.',
  },
  document_withdrawn: {
    status: 409,
    vi: 'Phiên bản văn bản này đã bị hủy và không thể ký.',
    en: 'This version of the document was withdrawn and cannot be signed.',
  },
  signing_busy: {
    status: 503,
    vi: 'Hệ thống đang bận ký. Vui lòng thử lại.',
    en: 'Signing is busy. Please try again.',
  },
  timestamp_failed: {
    status: 503,
    vi: 'Dịch vụ cấp dấu thời gian không phản hồi nên văn bản chưa được ký. Vui lòng thử lại.',
    en: 'The timestamp service did not answer, so nothing was signed. Please try again.',
  },
} satisfies ErrorTable;
