import type { Wording } from '../wording';

export type FieldKind =
  | 'name'
  | 'line'
  | 'text'
  | 'idNumber'
  | 'day'
  | 'money'
  | 'area'
  | 'months'
  | 'landSerial'
  | 'landNumber'
  | 'plate'
  | 'code'
  | 'choice';

export interface FieldEntry {
  kind: FieldKind;
  label: Wording;
  /** The stored values of a `choice`, with their names. */
  choices?: Record<string, Wording>;
}

const field = (kind: FieldKind, vi: string, en: string): FieldEntry => ({
  kind,
  label: { vi, en },
});

const choice = (vi: string, en: string, choices: Record<string, Wording>): FieldEntry => ({
  ...field('choice', vi, en),
  choices,
});

const PERSON = {
  fullName: field('name', 'Họ và tên', 'Full name'),
  idNumber: field('idNumber', 'Số định danh', 'ID number'),
};

/** Groups repeat by number: `land.serial`, `land2.serial`, `land3.serial`. */
export const FIELD_GROUPS = {
  land: {
    label: { vi: 'Thửa đất', en: 'Land' },
    fields: {
      serial: field('landSerial', 'Số phát hành giấy chứng nhận', 'Certificate serial'),
      parcel: field('landNumber', 'Thửa đất số', 'Parcel number'),
      sheet: field('landNumber', 'Tờ bản đồ số', 'Map sheet'),
      areaM2: field('area', 'Diện tích', 'Area'),
      address: field('line', 'Địa chỉ thửa đất', 'Address of the land'),
      entryNumber: field('line', 'Số vào sổ cấp giấy chứng nhận', 'Book entry number'),
      issuer: field('line', 'Cơ quan cấp giấy chứng nhận', 'Issuing authority'),
      issuedOn: field('day', 'Ngày cấp giấy chứng nhận', 'Date of issue'),
      use: field('line', 'Mục đích sử dụng đất', 'Land use'),
      term: field('line', 'Thời hạn sử dụng đất', 'Term of use'),
      house: field('text', 'Nhà ở, tài sản gắn liền với đất', 'House or other fixtures'),
    },
  },
  vehicle: {
    label: { vi: 'Xe', en: 'Vehicle' },
    fields: {
      kind: choice('Loại xe', 'Kind of vehicle', {
        car: { vi: 'Ô tô', en: 'Car' },
        motorcycle: { vi: 'Mô tô, xe máy', en: 'Motorcycle' },
      }),
      plate: field('plate', 'Biển số', 'Plate'),
      brand: field('line', 'Nhãn hiệu', 'Make'),
      chassis: field('code', 'Số khung', 'Chassis number'),
      engine: field('code', 'Số máy', 'Engine number'),
      colour: field('line', 'Màu sơn', 'Colour'),
      registration: field('line', 'Số chứng nhận đăng ký xe', 'Registration number'),
    },
  },
  owner: { label: { vi: 'Chủ sở hữu trên giấy tờ', en: 'Owner on the title' }, fields: PERSON },
  seller: { label: { vi: 'Bên bán trên giấy tờ', en: 'Seller on the papers' }, fields: PERSON },
  buyer: { label: { vi: 'Bên mua trên giấy tờ', en: 'Buyer on the papers' }, fields: PERSON },
  card: {
    label: { vi: 'Thẻ căn cước', en: 'ID card' },
    fields: {
      ...PERSON,
      dateOfBirth: field('day', 'Ngày sinh', 'Date of birth'),
      sex: choice('Giới tính', 'Sex', {
        male: { vi: 'Nam', en: 'Male' },
        female: { vi: 'Nữ', en: 'Female' },
      }),
      address: field('line', 'Nơi cư trú', 'Residence'),
      issuedOn: field('day', 'Ngày cấp', 'Date of issue'),
      expiresOn: field('day', 'Có giá trị đến', 'Expiry date'),
    },
  },
} satisfies Record<string, { label: Wording; fields: Record<string, FieldEntry> }>;

export type FieldGroup = keyof typeof FIELD_GROUPS;

/** Fields that a case has once. */
export const TERMS = {
  priceVnd: field('money', 'Giá', 'Price'),
  valueVnd: field('money', 'Giá trị tài sản', 'Value of the asset'),
  loanVnd: field('money', 'Số tiền vay được bảo đảm', 'Secured loan'),
  monthlyRentVnd: field('money', 'Tiền thuê mỗi tháng', 'Monthly rent'),
  depositVnd: field('money', 'Tiền đặt cọc', 'Deposit'),
  termMonths: field('months', 'Thời hạn (tháng)', 'Term (months)'),
  handoverOn: field('day', 'Ngày bàn giao', 'Handover date'),
  paymentTerms: field('text', 'Phương thức và thời hạn thanh toán', 'How and when payment is made'),
  costsPaidBy: choice('Bên nộp thuế, phí, lệ phí', 'Who pays taxes and charges', {
    by_law: { vi: 'Mỗi bên theo quy định', en: 'Each side, as the law says' },
    side_a: { vi: 'Bên A', en: 'Side A' },
    side_b: { vi: 'Bên B', en: 'Side B' },
  }),
  purpose: field('line', 'Mục đích', 'Purpose'),
  scope: field('text', 'Phạm vi ủy quyền', 'Scope of the authority'),
  statement: field('text', 'Nội dung cam kết', 'What is declared'),
  maritalStatement: field('text', 'Tình trạng hôn nhân, tài sản riêng', 'Marital statement'),
  furtherTerms: field('text', 'Thỏa thuận khác', 'Further terms'),
  witnessReason: field('line', 'Lý do có người làm chứng', 'Why a witness is needed'),
  interpreterLanguage: field('line', 'Ngôn ngữ phiên dịch', 'Language interpreted'),
  correction: field('text', 'Nội dung sửa đổi, bổ sung', 'What is corrected'),
  documentName: field('line', 'Tên giấy tờ, văn bản', 'Name of the document'),
  originalState: choice('Tình trạng bản chính', 'State of the original', {
    sound: { vi: 'Hợp lệ', en: 'In order' },
    altered: { vi: 'Bị tẩy xóa, sửa chữa', en: 'Altered' },
    unreadable: { vi: 'Hư hỏng, không đọc được', en: 'Unreadable' },
    secret: { vi: 'Mật, không được sao chụp', en: 'Secret' },
    unlawful: { vi: 'Nội dung trái pháp luật', en: 'Unlawful' },
    foreign: { vi: 'Của nước ngoài, chưa hợp pháp hóa', en: 'Foreign, not legalized' },
    self_made: { vi: 'Tự lập, không có dấu của cơ quan', en: 'Self-made, without a seal' },
  }),
  documentNature: choice('Nội dung giấy tờ', 'Nature of the document', {
    statement: { vi: 'Không phải là giao dịch', en: 'Not a transaction' },
    transaction: { vi: 'Là hợp đồng, giao dịch', en: 'A contract or transaction' },
  }),
} satisfies Record<string, FieldEntry>;

export type TermKey = keyof typeof TERMS;
