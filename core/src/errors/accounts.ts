import type { ErrorTable } from './define';

export const accountsErrors = {
  code_invalid: { status: 400, vi: 'Mã xác thực gồm 6 chữ số.', en: 'The code has 6 digits.' },
  code_wrong: {
    status: 422,
    vi: 'Mã không đúng. Số lần thử còn lại: {triesLeft}.',
    en: 'That code is wrong. Tries left: {triesLeft}.',
  },
  code_expired: {
    status: 422,
    vi: 'Mã này không còn hiệu lực. Hãy yêu cầu mã mới.',
    en: 'This code is no longer valid. Ask for a new one.',
  },
  code_too_soon: {
    status: 429,
    vi: 'Mã vừa được gửi. Vui lòng chờ một lát trước khi gửi lại.',
    en: 'A code has just been sent. Wait a moment before you ask for another.',
  },
  too_many_codes: {
    status: 429,
    vi: 'Hôm nay đã gửi quá nhiều mã. Vui lòng thử lại vào ngày mai.',
    en: 'Too many codes were sent today. Retry tomorrow.',
  },
  sms_unavailable: {
    status: 503,
    vi: 'Chưa gửi được tin nhắn. Vui lòng thử lại.',
    en: 'The text message could not be sent. Please try again.',
  },
  phone_released: {
    status: 409,
    vi: 'Số điện thoại của tài khoản đã thuộc về người khác. Hãy đăng nhập bằng số mới và xác thực danh tính để lấy lại tài khoản.',
    en: 'Someone else now holds the number of this account. Sign in with your new number and verify your identity to get the account back.',
  },
  device_already_known: {
    status: 409,
    vi: 'Thiết bị này đã được xác nhận.',
    en: 'This device is already confirmed.',
  },
  sign_in_too_old: {
    status: 409,
    vi: 'Hãy đăng xuất rồi đăng nhập lại để chứng minh bạn vẫn dùng số này.',
    en: 'Sign out and in again, to show that you still hold this number.',
  },
} satisfies ErrorTable;
