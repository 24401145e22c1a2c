import type { BookLine } from '@notary/core/contract/books';
import type { Book } from '@notary/core/law/books';
import { formatDay, vietnamDay } from '@notary/core/time';

export interface Column {
  heading: string;
  /** Its share of the page's width. */
  share: number;
  /** A number is an amount in đồng. */
  cell(line: BookLine): string | number;
}

const column = (heading: string, share: number, cell: Column['cell']): Column => ({
  heading,
  share,
  cell,
});

const day = (heading: string): Column =>
  column(heading, 8, ({ at }) => formatDay(vietnamDay(new Date(at))));

const REQUESTERS = column('Họ tên, số định danh cá nhân của người yêu cầu', 16, ({ requesters }) =>
  requesters
    .map(({ fullName, idNumber }) => [fullName ?? [], idNumber].flat().join(', '))
    .join('\n'),
);
const ASSETS = column('Tài sản', 19, ({ assets }) => assets.join('\n'));
const NOTES = column('Ghi chú', 16, ({ registryNumber, notes }) =>
  [registryNumber ? `Số đăng ký ${registryNumber}` : [], ...notes].flat().join('\n'),
);

/** Decree 23/2015, article 13. */
const CERTIFICATION = [
  column('Số chứng thực', 13, line => line.number),
  day('Ngày chứng thực'),
  REQUESTERS,
  column('Tên giấy tờ, văn bản', 24, line => line.subject),
  column('Người ký chứng thực', 14, line => line.officer),
  column('Phí chứng thực (đồng)', 8, line => line.feeVnd ?? ''),
  NOTES,
];

/** The columns of forms TP-CC-33 and TP-CC-35. */
export const COLUMNS: Record<Book, Column[]> = {
  notarization: [
    column('Số công chứng', 13, line => line.number),
    day('Ngày công chứng'),
    REQUESTERS,
    column('Loại giao dịch', 10, line => line.subject),
    // Signing across sites and charges other than the fee are outside the product.
    column('Công chứng viên tại điểm cầu khác', 7, () => ''),
    column('Công chứng viên ký', 11, line => line.officer),
    column('Phí công chứng (đồng)', 8, line => line.feeVnd ?? ''),
    column('Chi phí khác', 5, () => ''),
    ASSETS,
    NOTES,
  ],
  copies: CERTIFICATION,
  signatures: CERTIFICATION,
  requests: [
    column('Số thứ tự', 5, line => line.number),
    day('Ngày'),
    REQUESTERS,
    column('Nội dung yêu cầu', 14, line => line.subject),
    ASSETS,
    column('Người giải quyết', 12, line => line.officer),
    column('Kết quả', 8, line => (line.decision === 'refused' ? 'Từ chối' : 'Tiếp nhận')),
    { ...NOTES, heading: 'Lý do từ chối' },
  ],
};
