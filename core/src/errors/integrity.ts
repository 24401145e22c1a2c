import type { ErrorTable } from './define';

export const integrityErrors = {
  check_code_invalid: {
    status: 400,
    vi: 'Mã kiểm tra gồm 26 chữ và số, in cạnh mã QR. Không tra cứu được bằng số công chứng.',
    en: 'A check code has 26 letters and digits, printed beside the QR code. A registry number will not do.',
  },
  check_code_unknown: {
    status: 404,
    vi: 'Mã này không có trong sổ của tổ chức nào trên hệ thống. Hãy xem lại mã; nếu mã đã nhập đúng, không sử dụng văn bản.',
    en: 'No notarized deed has this code. Check your typing; if it is right, do not rely on the document.',
  },
  check_code_absent: {
    status: 400,
    vi: 'Tệp này không chứa mã kiểm tra. Hãy quét mã QR hoặc nhập mã in trên văn bản.',
    en: 'This file holds no check code. Scan the QR code or type the code printed on the document.',
  },
  ledger_size_invalid: {
    status: 400,
    vi: 'Sổ kiểm chứng có {size} mục. Hai kích thước phải theo thứ tự và không vượt quá số đó.',
    en: 'The ledger has {size} entries. The two sizes must be in order and within that.',
  },
  pdf_unreadable: {
    status: 400,
    vi: 'Không đọc được tệp này dưới dạng PDF: tệp hỏng hoặc có mật khẩu.',
    en: 'This file cannot be read as a PDF: it is damaged, or needs a password.',
  },
} satisfies ErrorTable;
