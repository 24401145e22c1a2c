import { defineTexts } from './define';

export const staff = defineTexts({
  en: {
    title: 'Staff',
    add: 'Add staff',
    addHint: 'The person first registers in this app and verifies their identity.',
    role: 'Role',
    roleHint: 'Cases that the new role may not hold are freed, and their signing rounds voided.',
    unit: 'Unit (optional)',
    unitHint: 'Statistics group staff by this label.',
    openCases_one: '{{count}} open case',
    openCases_other: '{{count}} open cases',
    seeCases: 'See and reassign their cases',
    deactivate: 'Deactivate',
    deactivateTitle: 'Deactivate {{name}}?',
    deactivateHint:
      'They lose access to the office at once. Their open cases are freed, and any signing that waits for them is voided. Their own account stays.',
  },
  vi: {
    title: 'Nhân sự',
    add: 'Thêm nhân sự',
    addHint: 'Người này cần đăng ký trong ứng dụng và xác thực danh tính trước.',
    role: 'Vai trò',
    roleHint:
      'Hồ sơ không thuộc thẩm quyền của vai trò mới sẽ được thu hồi và các lượt ký đang mở bị hủy.',
    unit: 'Bộ phận (không bắt buộc)',
    unitHint: 'Dùng để thống kê theo bộ phận.',
    openCases_one: '{{count}} hồ sơ đang xử lý',
    openCases_other: '{{count}} hồ sơ đang xử lý',
    seeCases: 'Xem và phân công lại hồ sơ',
    deactivate: 'Thu hồi quyền làm việc',
    deactivateTitle: 'Thu hồi quyền làm việc của {{name}}?',
    deactivateHint:
      'Người này mất quyền truy cập tổ chức ngay lập tức. Hồ sơ đang xử lý được thu hồi và các lượt ký đang chờ họ bị hủy. Tài khoản cá nhân vẫn được giữ.',
  },
});
