import { defineTexts } from './define';

export const alerts = defineTexts({
  en: {
    title: 'Inbox',
    markAll: 'Mark all as read',
    unread: 'New',
    empty: 'No alerts',
    emptyHint: 'Invitations, changes to your cases and your turns to sign will show here.',
    kind: {
      invited: 'You are invited to a case',
      status_changed: 'A case has a new status',
      turn_to_sign: 'It is your turn to sign',
    },
    tapToOpen: 'Tap to open the case.',
  },
  vi: {
    title: 'Thông báo',
    markAll: 'Đánh dấu tất cả đã đọc',
    unread: 'Mới',
    empty: 'Chưa có thông báo',
    emptyHint: 'Lời mời, thay đổi của hồ sơ và lượt ký của bạn sẽ hiển thị tại đây.',
    kind: {
      invited: 'Bạn được mời tham gia một hồ sơ',
      status_changed: 'Hồ sơ có trạng thái mới',
      turn_to_sign: 'Đã đến lượt bạn ký',
    },
    tapToOpen: 'Chạm để mở hồ sơ.',
  },
});
