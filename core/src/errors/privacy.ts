import type { ErrorTable } from './define';

export const privacyErrors = {
  deletion_begun: {
    status: 409,
    vi: 'Đã hết thời hạn rút lại yêu cầu xóa dữ liệu này.',
    en: 'The time to withdraw this deletion request has passed.',
  },
  receipt_code_invalid: {
    status: 400,
    vi: 'Mã biên nhận gồm 26 chữ cái và chữ số.',
    en: 'A receipt code has 26 letters and digits.',
  },
  receipt_code_unknown: {
    status: 404,
    vi: 'Không có yêu cầu nào mang mã này. Có thể mã bị nhập sai hoặc yêu cầu đã được rút lại.',
    en: 'No request has this code. It may be mistyped, or the request was withdrawn.',
  },
} satisfies ErrorTable;
