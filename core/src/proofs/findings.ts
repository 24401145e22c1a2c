import type { Wording } from '../wording';

/** A `failed` finding makes a file invalid. A `doubt` leaves it indeterminate. */
interface FindingEntry extends Wording {
  weight: 'failed' | 'doubt';
}

export const FINDINGS = {
  unsigned: {
    weight: 'failed',
    vi: 'Tệp không có chữ ký số nào.',
    en: 'The file has no digital signature.',
  },
  signature_missing: {
    weight: 'failed',
    vi: 'Thiếu một chữ ký, con dấu hoặc dấu thời gian bắt buộc.',
    en: 'A required signature, seal or timestamp is missing.',
  },
  signature_broken: {
    weight: 'failed',
    vi: 'Chữ ký không khớp với nội dung đã ký.',
    en: 'The signature does not match what was signed.',
  },
  range_invalid: {
    weight: 'failed',
    vi: 'Chữ ký không bao trùm toàn bộ phiên bản đã ký.',
    en: 'The signature does not cover the whole revision that it signs.',
  },
  changed_after_signing: {
    weight: 'failed',
    vi: 'Nội dung hoặc hình thức hiển thị đã bị thay đổi sau khi ký.',
    en: 'The content or an appearance was changed after signing.',
  },
  unsigned_addition: {
    weight: 'failed',
    vi: 'Có dữ liệu được thêm vào sau chữ ký cuối cùng.',
    en: 'Data was added after the last signature.',
  },
  out_of_order: {
    weight: 'failed',
    vi: 'Văn bản không được ký theo thứ tự: các bên, công chứng viên, con dấu.',
    en: 'The deed was not signed in order: parties, notary, seal.',
  },
  not_a_seal: {
    weight: 'failed',
    vi: 'Vị trí con dấu được ký bằng chứng thư không phải của tổ chức.',
    en: "The seal's place was signed with a certificate that is not an office's.",
  },
  timestamp_broken: {
    weight: 'failed',
    vi: 'Dấu thời gian không khớp với chữ ký.',
    en: 'The timestamp does not match the signature.',
  },
  certificate_not_valid: {
    weight: 'failed',
    vi: 'Chứng thư số không có hiệu lực tại thời điểm ký.',
    en: 'The certificate was not valid at the time of signing.',
  },
  certificate_revoked: {
    weight: 'failed',
    vi: 'Chứng thư số đã bị thu hồi trước khi ký.',
    en: 'The certificate was revoked before the signing.',
  },
  issuer_unknown: {
    weight: 'doubt',
    vi: 'Không xác định được tổ chức cấp chứng thư số.',
    en: 'The issuer of the certificate is unknown.',
  },
  certificate_unfit: {
    weight: 'doubt',
    vi: 'Chứng thư số không được cấp cho mục đích này.',
    en: 'The certificate was not issued for this use.',
  },
  time_unproven: {
    weight: 'doubt',
    vi: 'Không có dấu thời gian tin cậy chứng minh việc ký diễn ra khi chứng thư còn hiệu lực.',
    en: 'No trusted timestamp shows that it was signed while the certificate held.',
  },
  revocation_unknown: {
    weight: 'doubt',
    vi: 'Tệp không kèm danh sách thu hồi cho chứng thư số này.',
    en: 'The file holds no revocation list for this certificate.',
  },
  algorithm_weak: {
    weight: 'doubt',
    vi: 'Chữ ký dùng thuật toán hoặc độ dài khóa không còn an toàn.',
    en: 'The signature uses an algorithm or a key length that is no longer safe.',
  },
  structure_ambiguous: {
    weight: 'doubt',
    vi: 'Phần được thêm sau chữ ký đầu tiên có thể hiển thị khác nhau tùy phần mềm đọc PDF.',
    en: 'What was added after the first signature may show differently in different readers.',
  },
  format_unsupported: {
    weight: 'doubt',
    vi: 'Chữ ký có định dạng chưa được hỗ trợ nên chưa được kiểm tra.',
    en: 'The signature is in a format that is not supported, and was not checked.',
  },
} satisfies Record<string, FindingEntry>;

export type FindingCode = keyof typeof FINDINGS;

export function verdictOf(codes: FindingCode[]): 'valid' | 'invalid' | 'indeterminate' {
  if (codes.some(code => FINDINGS[code].weight === 'failed')) return 'invalid';
  return codes.length > 0 ? 'indeterminate' : 'valid';
}
