import type { ErrorTable } from './define';

export const officesErrors = {
  staff_not_eligible: {
    status: 422,
    vi: 'Không thể thêm người này. Họ cần có tài khoản đã xác thực với đúng số định danh và số điện thoại này, và chưa làm việc ở nơi nào.',
    en: 'This person cannot be added. They need a verified account with this ID number and phone, and must not be on any staff yet.',
  },
  own_role: {
    status: 403,
    vi: 'Bạn không thể tự thay đổi vai trò của mình.',
    en: 'You cannot change your own role.',
  },
  last_manager: {
    status: 409,
    vi: 'Tổ chức phải còn ít nhất một người quản lý.',
    en: 'An office must keep at least one manager.',
  },
  assignee_not_eligible: {
    status: 422,
    vi: 'Hãy chọn một thư ký nghiệp vụ hoặc công chứng viên đang làm việc tại đây.',
    en: 'Choose a clerk or notary who works at this office.',
  },
} satisfies ErrorTable;
