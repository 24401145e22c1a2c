import type { Wording } from '../wording';

/**
 * What a person agrees to, by version. A consent record names its version, so a published text is
 * never edited: add the next one.
 */
export const EKYC_CONSENT_TEXTS = {
  1: [
    {
      title: { vi: 'Dữ liệu được xử lý', en: 'What is processed' },
      text: {
        vi: 'Ảnh hai mặt thẻ căn cước, thông tin trên thẻ và ảnh khuôn mặt của bạn. Đây là dữ liệu cá nhân nhạy cảm.',
        en: 'Photos of both sides of your ID card, the details on it, and a photo of your face. These are sensitive personal data.',
      },
    },
    {
      title: { vi: 'Mục đích', en: 'Why' },
      text: {
        vi: 'Chỉ để xác thực danh tính của bạn khi đăng ký, xác nhận thiết bị, tham gia giao dịch và đặt lại mã PIN ký.',
        en: 'Only to prove who you are when you register, confirm a device, take part in a transaction or reset your signing PIN.',
      },
    },
    {
      title: { vi: 'Ai được tiếp cận', en: 'Who receives it' },
      text: {
        vi: 'Cơ sở dữ liệu quốc gia về dân cư, để đối chiếu, và tổ chức hành nghề công chứng giải quyết hồ sơ của bạn. Dữ liệu được mã hóa khi lưu trữ.',
        en: 'The national population database, for the comparison, and the office that handles your case. It is stored encrypted.',
      },
    },
    {
      title: { vi: 'Quyền của bạn', en: 'Your rights' },
      text: {
        vi: 'Bạn có thể từ chối và xác thực trực tiếp với công chứng viên. Bạn có quyền rút lại sự đồng ý và yêu cầu xóa dữ liệu, trừ hồ sơ mà pháp luật buộc phải lưu trữ.',
        en: 'You may decline and be verified by a notary in person. You may withdraw this consent and ask for deletion, except of records that the law requires to be kept.',
      },
    },
  ],
} satisfies Record<number, { title: Wording; text: Wording }[]>;
