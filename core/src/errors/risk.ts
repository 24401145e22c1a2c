import type { ErrorTable } from './define';

export const riskErrors = {
  asset_invalid: {
    status: 400,
    vi: 'Mỗi dòng một tài sản: số phát hành giấy chứng nhận (AA 01234567), thửa đất (thửa 12, tờ 3, xã Đông Ngạc), biển số hoặc số khung.',
    en: 'Enter one asset at a time: a certificate serial (AA 01234567), a parcel (thửa 12, tờ 3, xã Đông Ngạc), a plate or a chassis number.',
  },
  search_empty: {
    status: 400,
    vi: 'Hãy nhập số định danh, tài sản hoặc từ khóa cần tra cứu.',
    en: 'Give an ID number, an asset or a keyword to search for.',
  },
  entry_without_subject: {
    status: 400,
    vi: 'Hãy nhập tài sản, số định danh hoặc họ tên.',
    en: 'Give an asset, an ID number or a name.',
  },
  block_without_identifier: {
    status: 400,
    vi: 'Lệnh ngăn chặn phải nêu tài sản hoặc số định danh.',
    en: 'An official block must name an asset or an ID number.',
  },
  entry_ends_before_start: {
    status: 400,
    vi: 'Ngày hết hiệu lực không được trước ngày ban hành.',
    en: 'The last day cannot come before the day of issue.',
  },
  entry_released: {
    status: 409,
    vi: 'Mục này đã được giải tỏa.',
    en: 'This entry is already released.',
  },
  warnings_unjustified: {
    status: 409,
    vi: 'Còn {count} cảnh báo mức cao cần giải trình.',
    en: 'High warnings that still need a written justification: {count}.',
  },
} satisfies ErrorTable;
