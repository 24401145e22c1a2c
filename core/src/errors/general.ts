import type { ErrorTable } from './define';

export const generalErrors = {
  invalid_request: {
    status: 400,
    vi: 'Dữ liệu gửi lên không hợp lệ.',
    en: 'The request is not valid.',
  },
  required: { status: 400, vi: 'Vui lòng nhập thông tin này.', en: 'Please fill this in.' },
  tick_required: {
    status: 400,
    vi: 'Hãy đánh dấu vào ô này để tiếp tục.',
    en: 'Tick the box to continue.',
  },
  too_long: { status: 400, vi: 'Nội dung quá dài.', en: 'This is too long.' },
  phone_invalid: {
    status: 400,
    vi: 'Số điện thoại phải có 10 chữ số và bắt đầu bằng 0.',
    en: 'A phone number has 10 digits and starts with 0.',
  },
  id_number_invalid: {
    status: 400,
    vi: 'Số định danh phải có 12 chữ số.',
    en: 'An ID number has 12 digits.',
  },
  signed_out: { status: 401, vi: 'Vui lòng đăng nhập lại.', en: 'Please sign in again.' },
  device_unknown: {
    status: 403,
    vi: 'Hãy xác nhận thiết bị này trước khi tiếp tục.',
    en: 'Confirm this device before you continue.',
  },
  identity_unverified: {
    status: 403,
    vi: 'Hãy xác thực danh tính trước khi tiếp tục.',
    en: 'Verify your identity before you continue.',
  },
  role_forbidden: {
    status: 403,
    vi: 'Vai trò của bạn không được thực hiện việc này.',
    en: 'Your role may not do this.',
  },
  not_found: {
    status: 404,
    vi: 'Không tìm thấy, hoặc bạn không có quyền xem.',
    en: 'This does not exist, or you may not see it.',
  },
  wrong_status: {
    status: 409,
    vi: 'Không thể thực hiện việc này ở trạng thái hiện tại của hồ sơ.',
    en: 'This cannot be done in the current status of the case.',
  },
  stale: {
    status: 409,
    vi: 'Người khác vừa thay đổi nội dung này. Hãy xem lại rồi thử lại.',
    en: 'Someone else has just changed this. Review it and try again.',
  },
  integrity_failed: {
    status: 409,
    vi: 'Tài liệu không còn toàn vẹn',
    en: 'Document integrity failed',
  },
  too_large: { status: 413, vi: 'Dữ liệu gửi lên quá lớn.', en: 'The request is too large.' },
  file_too_large: {
    status: 413,
    vi: 'Tệp lớn hơn {megabytes} MB.',
    en: 'The file is larger than {megabytes} MB.',
  },
  idempotency_key_reused: {
    status: 422,
    vi: 'Khóa Idempotency-Key này đã dùng cho một yêu cầu khác.',
    en: 'This Idempotency-Key was used for a different request.',
  },
  rate_limited: {
    status: 429,
    vi: 'Bạn thao tác quá nhanh. Vui lòng thử lại sau ít phút.',
    en: 'Too many requests. Try again in a minute.',
  },
  internal: {
    status: 500,
    vi: 'Máy chủ gặp sự cố. Vui lòng thử lại.',
    en: 'The server had a problem. Please try again.',
  },
  not_ready: {
    status: 503,
    vi: 'Máy chủ chưa sẵn sàng. Vui lòng thử lại sau ít phút.',
    en: 'The server is not ready. Please try again in a few minutes.',
  },
  tls_required: {
    status: 403,
    vi: 'Máy chủ chỉ nhận kết nối HTTPS.',
    en: 'This server answers only over HTTPS.',
  },
  bad_reply: {
    status: 502,
    vi: 'Không đọc được phản hồi của máy chủ. Hãy thử lại hoặc cập nhật ứng dụng.',
    en: 'The reply from the server could not be read. Try again or update the app.',
  },
  offline: { status: 503, vi: 'Cần kết nối mạng', en: 'Needs connection' },
} satisfies ErrorTable;
