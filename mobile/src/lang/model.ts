import { CAPACITY_NAMES, CASE_TYPE_NAMES, TRANSACTIONS } from '@notary/core/cases/transactions';
import type { Capacity, CaseType, Transaction } from '@notary/core/model';
import type { Language } from '@notary/core/wording';
import { defineTexts } from './define';

export const model = defineTexts({
  en: {
    status: {
      draft: 'Draft',
      submitted: 'Submitted',
      in_review: 'In review',
      returned: 'Returned',
      awaiting_signatures: 'Awaiting signatures',
      notarized: 'Notarized',
      archived: 'Archived',
      cancelled: 'Cancelled',
    },
    ...namesFromCore('en'),
    role: {
      citizen: 'Citizen',
      clerk: 'Clerk',
      notary: 'Notary',
      manager: 'Office manager',
    },
    officeType: {
      notary_office: 'Notary office',
      certification_unit: 'Certification unit',
    },
    verification: {
      pending: 'Pending',
      verified: 'Verified',
      failed: 'Failed',
    },
    invitation: {
      invited: 'Invited',
      accepted: 'Accepted',
      declined: 'Declined',
    },
    signatureStatus: {
      requested: 'Not signed yet',
      signed: 'Signed',
      rejected: 'Rejected',
    },
    severity: {
      low: 'Low',
      medium: 'Medium',
      high: 'High',
    },
    syncStatus: {
      queued: 'Queued',
      sending: 'Sending',
      accepted: 'Accepted',
      rejected: 'Rejected',
      failed: 'Failed',
    },
    ekycStatus: {
      unverified: 'Not verified',
      pending: 'Pending',
      verified: 'Verified',
      failed: 'Failed',
    },
  },
  vi: {
    status: {
      draft: 'Bản nháp',
      submitted: 'Đã nộp',
      in_review: 'Đang thụ lý',
      returned: 'Cần bổ sung',
      awaiting_signatures: 'Chờ ký',
      notarized: 'Đã chứng nhận',
      archived: 'Đã lưu trữ',
      cancelled: 'Đã hủy',
    },
    ...namesFromCore('vi'),
    role: {
      citizen: 'Công dân',
      clerk: 'Thư ký nghiệp vụ',
      notary: 'Công chứng viên',
      manager: 'Trưởng văn phòng',
    },
    officeType: {
      notary_office: 'Tổ chức hành nghề công chứng',
      certification_unit: 'Cơ quan chứng thực',
    },
    verification: {
      pending: 'Chờ xác thực',
      verified: 'Đã xác thực',
      failed: 'Không khớp',
    },
    invitation: {
      invited: 'Đã mời',
      accepted: 'Đã tham gia',
      declined: 'Đã từ chối',
    },
    signatureStatus: {
      requested: 'Chưa ký',
      signed: 'Đã ký',
      rejected: 'Từ chối ký',
    },
    severity: {
      low: 'Thấp',
      medium: 'Trung bình',
      high: 'Cao',
    },
    syncStatus: {
      queued: 'Chờ gửi',
      sending: 'Đang gửi',
      accepted: 'Đã tiếp nhận',
      rejected: 'Bị từ chối',
      failed: 'Gửi lỗi',
    },
    ekycStatus: {
      unverified: 'Chưa xác thực',
      pending: 'Chờ xác thực',
      verified: 'Đã xác thực',
      failed: 'Không khớp',
    },
  },
});

/** The app calls these what the documents and the books call them. */
function namesFromCore(language: Language): {
  caseType: Record<CaseType, string>;
  transaction: Record<Transaction, string>;
  capacity: Record<Capacity, string>;
} {
  return {
    caseType: mapValues(CASE_TYPE_NAMES, name => name[language]),
    transaction: mapValues(TRANSACTIONS, ({ name }) => name[language]),
    capacity: mapValues(CAPACITY_NAMES, name => name[language]),
  };
}

function mapValues<Key extends string, Value>(
  table: Record<Key, Value>,
  textOf: (value: Value) => string,
): Record<Key, string> {
  const texts = Object.entries<Value>(table).map(([key, value]) => [key, textOf(value)]);
  return Object.fromEntries(texts);
}
