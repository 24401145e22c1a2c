import { defineTexts } from './define';

export const sync = defineTexts({
  en: {
    title: 'Sync Monitor',
    filter: 'State',
    empty: 'Nothing has been sent yet',
    emptyHint:
      'Each deed goes to the notarization database as soon as it is sealed, and shows here.',
    noMatch: 'No job is in this state',
    attempts_one: '{{count}} attempt',
    attempts_other: '{{count}} attempts',
    rejected: 'The authority refused it with the code {{code}}.',
    failure: {
      unreachable: 'The authority could not be reached.',
      integrity_failed: 'Document integrity failed, so nothing was sent. Tell the operator.',
      internal: 'The server had a problem.',
    },
    nextTry: 'Next try at {{at}}.',
    waiting: 'It waits for you to send it again.',
    retry: 'Retry now',
    openCase: 'Open the case',
    demo: 'Demo: the authority',
    authority: { accept: 'Accepts', reject: 'Rejects', unreachable: 'Is unreachable' },
  },
  vi: {
    title: 'Theo dõi đồng bộ',
    filter: 'Trạng thái',
    empty: 'Chưa có hồ sơ nào được gửi',
    emptyHint:
      'Văn bản được gửi lên cơ sở dữ liệu công chứng ngay sau khi đóng dấu và hiển thị tại đây.',
    noMatch: 'Không có hồ sơ ở trạng thái này',
    attempts_one: '{{count}} lần gửi',
    attempts_other: '{{count}} lần gửi',
    rejected: 'Cơ quan quản lý từ chối với mã {{code}}.',
    failure: {
      unreachable: 'Không kết nối được cơ quan quản lý.',
      integrity_failed: 'Tài liệu không còn toàn vẹn nên chưa được gửi. Hãy báo đơn vị vận hành.',
      internal: 'Máy chủ gặp sự cố.',
    },
    nextTry: 'Tự gửi lại lúc {{at}}.',
    waiting: 'Hồ sơ đang chờ bạn gửi lại.',
    retry: 'Gửi lại ngay',
    openCase: 'Mở hồ sơ',
    demo: 'Dùng thử: cơ quan quản lý',
    authority: { accept: 'Tiếp nhận', reject: 'Từ chối', unreachable: 'Mất kết nối' },
  },
});
