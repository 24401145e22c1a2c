import type { ErrorTable } from './define';

export const imagesErrors = {
  photo_too_small: { status: 422, vi: 'Ảnh quá nhỏ, hãy chụp lại', en: 'Photo too small, retake' },
  photo_too_many_pixels: {
    status: 413,
    vi: 'Ảnh lớn hơn 100 megapixel. Hãy chụp lại ở độ phân giải thấp hơn.',
    en: 'The photo is over 100 megapixels. Retake it at a lower resolution.',
  },
  photo_wrong_type: {
    status: 415,
    vi: 'Tệp không phải ảnh JPEG, PNG, WebP hoặc HEIC.',
    en: 'The file is not a JPEG, PNG, WebP or HEIC photo.',
  },
  photo_damaged: {
    status: 422,
    vi: 'Tệp ảnh bị hỏng hoặc chưa đầy đủ. Hãy chụp lại.',
    en: 'The photo is damaged or incomplete. Retake it.',
  },
  upload_unknown: {
    status: 422,
    vi: 'Ảnh này không còn dùng được. Hãy chụp lại.',
    en: 'This photo can no longer be used. Retake it.',
  },
  too_many_uploads: {
    status: 429,
    vi: 'Bạn có quá nhiều ảnh chưa sử dụng. Hãy thử lại vào ngày mai.',
    en: 'You have too many unused photos. Try again tomorrow.',
  },
} satisfies ErrorTable;
