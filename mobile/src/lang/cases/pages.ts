import { defineTexts } from '../define';

export const pages = defineTexts({
  en: {
    page: {
      title: 'Pages',
      count_one: '{{count}} page',
      count_other: '{{count}} pages',
      number: 'Page {{number}}',
      add: 'Add pages',
      none: 'Photograph each page of your papers, such as the land certificate.',
      previous: 'Previous page',
      next: 'Next page',
      earlier: 'Move earlier',
      later: 'Move later',
      retake: 'Retake',
      remove: 'Remove page',
      removeConfirm: 'Yes, remove this page',
      zoomIn: 'Zoom in',
      zoomOut: 'Zoom out',
    },
  },
  vi: {
    page: {
      title: 'Giấy tờ',
      count_one: '{{count}} trang',
      count_other: '{{count}} trang',
      number: 'Trang {{number}}',
      add: 'Thêm trang',
      none: 'Chụp từng trang giấy tờ, ví dụ giấy chứng nhận quyền sử dụng đất.',
      previous: 'Trang trước',
      next: 'Trang sau',
      earlier: 'Chuyển lên trước',
      later: 'Chuyển ra sau',
      retake: 'Chụp lại',
      remove: 'Xóa trang',
      removeConfirm: 'Xác nhận xóa trang này',
      zoomIn: 'Phóng to',
      zoomOut: 'Thu nhỏ',
    },
  },
});
