import { z } from 'zod';
import type { Wording } from '../wording';

/** `not_owner` is all that an unknown device is told, so that it cannot probe the owner's details. */
export const MismatchReason = z.enum(['no_record', 'details_differ', 'face_differs', 'not_owner']);
export type MismatchReason = z.infer<typeof MismatchReason>;

export const MISMATCH_WORDING: Record<MismatchReason, Wording> = {
  no_record: {
    vi: 'Cơ sở dữ liệu quốc gia về dân cư không có số định danh này. Hãy kiểm tra lại từng chữ số.',
    en: 'The population database has no such ID number. Check each digit.',
  },
  details_differ: {
    vi: 'Họ tên hoặc ngày sinh không khớp với Cơ sở dữ liệu quốc gia về dân cư. Hãy đối chiếu với thẻ, kể cả dấu.',
    en: 'The name or date of birth differs from the population database. Compare them with the card, accents included.',
  },
  face_differs: {
    vi: 'Khuôn mặt không khớp với ảnh trong Cơ sở dữ liệu quốc gia về dân cư. Hãy chụp ở nơi đủ sáng, bỏ kính và khẩu trang.',
    en: 'The face differs from the photo in the population database. Take the selfie in good light, without glasses or a mask.',
  },
  not_owner: {
    vi: 'Không xác nhận được đây là chủ tài khoản.',
    en: 'We could not confirm that this is the owner of the account.',
  },
};
