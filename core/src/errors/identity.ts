import type { ErrorTable } from './define';

export const identityErrors = {
  name_invalid: {
    status: 400,
    vi: 'Hãy nhập họ tên bằng chữ, đúng như trên thẻ.',
    en: 'Write the name in letters, as it is on the card.',
  },
  birth_date_invalid: {
    status: 400,
    vi: 'Hãy chọn ngày sinh ghi trên thẻ.',
    en: 'Choose the date of birth that is on the card.',
  },
  consent_required: {
    status: 403,
    vi: 'Cần có sự đồng ý của bạn trước khi xử lý ảnh thẻ và ảnh khuôn mặt.',
    en: 'Your consent is needed before photos of your card or face are processed.',
  },
  consent_outdated: {
    status: 409,
    vi: 'Nội dung đồng ý đã thay đổi. Hãy cập nhật ứng dụng.',
    en: 'The consent text has changed. Update the app.',
  },
  card_photo_dark: {
    status: 422,
    vi: 'Ảnh {side} quá tối. Hãy bật đèn hoặc chụp ở nơi sáng hơn.',
    en: 'The photo of the {side} is too dark. Turn on the torch or find more light.',
  },
  card_photo_blurred: {
    status: 422,
    vi: 'Ảnh {side} bị mờ. Hãy giữ yên máy và chụp lại.',
    en: 'The photo of the {side} is blurred. Hold the phone still and retake it.',
  },
  card_not_seen: {
    status: 422,
    vi: 'Không thấy thẻ căn cước trong ảnh {side}. Hãy đặt thẻ vừa khung và chụp lại.',
    en: 'No ID card was found in the photo of the {side}. Fill the frame with the card and retake it.',
  },
  card_sides_swapped: {
    status: 422,
    vi: 'Hai mặt thẻ bị đảo. Hãy chụp mặt có ảnh chân dung trước.',
    en: 'The sides are swapped. Photograph the side with your portrait first.',
  },
  card_same_side: {
    status: 422,
    vi: 'Hai ảnh chụp cùng một mặt thẻ. Hãy chụp mặt trước rồi mặt sau.',
    en: 'Both photos show the same side. Photograph the front, then the back.',
  },
  cards_differ: {
    status: 422,
    vi: 'Hai ảnh là của hai thẻ khác nhau. Hãy chụp hai mặt của cùng một thẻ.',
    en: 'The photos show two different cards. Photograph both sides of one card.',
  },
  card_expired: {
    status: 422,
    vi: 'Thẻ căn cước đã hết hạn. Hãy dùng thẻ còn hiệu lực.',
    en: 'This ID card has expired. Use a card that is still valid.',
  },
  card_number_differs: {
    status: 422,
    vi: 'Số định danh khác với số trên thẻ đã chụp.',
    en: 'The ID number differs from the one on the photographed card.',
  },
  card_missing: {
    status: 409,
    vi: 'Hãy chụp lại hai mặt thẻ căn cước.',
    en: 'Photograph both sides of the ID card again.',
  },
  selfie_too_old: {
    status: 422,
    vi: 'Ảnh khuôn mặt đã chụp quá lâu. Hãy chụp lại.',
    en: 'The selfie is too old. Take a new one.',
  },
  identity_differs: {
    status: 409,
    vi: 'Tài khoản này đã được xác thực với một số định danh khác.',
    en: 'This account is already verified with another ID number.',
  },
  ekyc_attempts_used: {
    status: 429,
    vi: 'Bạn đã dùng hết số lần xác thực của hôm nay. Vui lòng thử lại vào ngày mai.',
    en: "You have used today's attempts. Please retry tomorrow.",
  },
  ekyc_claims_used: {
    status: 429,
    vi: 'Số định danh này đã hết lượt xác thực trong hôm nay. Vui lòng thử lại vào ngày mai hoặc xác thực trực tiếp với công chứng viên.',
    en: 'This ID number has had too many attempts today. Please retry tomorrow, or have a notary verify you in person.',
  },
  ekyc_in_progress: {
    status: 429,
    vi: 'Một lần xác thực khác đang được xử lý. Vui lòng chờ kết quả.',
    en: 'Another check is under way. Wait for its result.',
  },
  counter_code_invalid: {
    status: 400,
    vi: 'Mã xác thực tại quầy gồm 8 chữ số.',
    en: 'The counter code has 8 digits.',
  },
  counter_code_unknown: {
    status: 422,
    vi: 'Mã không đúng hoặc đã hết hạn. Hãy đề nghị người dân lấy mã mới.',
    en: 'The code is wrong or has expired. Ask the person to get a new one.',
  },
  face_not_compared: {
    status: 400,
    vi: 'Hãy đối chiếu khuôn mặt với bản chính thẻ căn cước.',
    en: 'Compare the face with the original ID card.',
  },
  counter_own_identity: {
    status: 403,
    vi: 'Công chứng viên không được tự xác thực cho mình.',
    en: 'Notaries may not verify themselves.',
  },
} satisfies ErrorTable;
