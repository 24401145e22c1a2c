import type { ErrorTable } from './define';

export const syncErrors = {
  sync_not_retryable: {
    status: 409,
    vi: 'Chỉ gửi lại được hồ sơ gửi lỗi hoặc bị từ chối.',
    en: 'Only a failed or rejected job can be sent again.',
  },
} satisfies ErrorTable;
