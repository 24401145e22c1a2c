import type { ErrorTable } from './define';

export const casesErrors = {
  case_id_taken: {
    status: 409,
    vi: 'Mã hồ sơ này đã được dùng. Hãy tạo lại yêu cầu.',
    en: 'This case id is in use. Start the request again.',
  },
  type_not_taken: {
    status: 422,
    vi: 'Nơi này chỉ chứng thực bản sao và chữ ký. Hãy chọn một tổ chức hành nghề công chứng.',
    en: 'This unit only certifies copies and signatures. Choose a notary office.',
  },
  office_fixed: {
    status: 409,
    vi: 'Hồ sơ đã nộp không thể chuyển sang nơi khác. Hãy hủy và tạo yêu cầu mới.',
    en: 'A submitted case cannot move to another office. Cancel it and start a new request.',
  },
  type_fixed: {
    status: 409,
    vi: 'Hồ sơ sửa đổi phải cùng loại với văn bản gốc.',
    en: 'A correction keeps the type of its original.',
  },
  pages_missing: {
    status: 422,
    vi: 'Hãy thêm ít nhất một trang giấy tờ.',
    en: 'Add at least one page.',
  },
  too_many_pages: {
    status: 422,
    vi: 'Mỗi hồ sơ có tối đa 50 trang.',
    en: 'A case may have at most 50 pages.',
  },
  too_many_parties: {
    status: 422,
    vi: 'Mỗi hồ sơ có tối đa 20 người tham gia.',
    en: 'A case may have at most 20 parties.',
  },
  party_repeated: {
    status: 409,
    vi: 'Người có số định danh này đã có trong hồ sơ.',
    en: 'The person with this ID number is already on the case.',
  },
  party_is_creator: {
    status: 409,
    vi: 'Không thể thay hoặc xóa người tạo yêu cầu.',
    en: 'The person who made the request cannot be changed or removed.',
  },
  party_is_staff: {
    status: 409,
    vi: 'Người đang xử lý hồ sơ không thể đồng thời là người tham gia.',
    en: 'Someone who works on a case cannot also be a party to it.',
  },
  party_declined: {
    status: 409,
    vi: 'Có người đã từ chối tham gia. Hãy mời lại hoặc xóa người đó khỏi hồ sơ.',
    en: 'Someone has declined to take part. Invite them again or remove them.',
  },
  party_not_joined: {
    status: 409,
    vi: 'Người này chưa chấp nhận lời mời.',
    en: 'This person has not accepted the invitation yet.',
  },
  party_selfie_needed: {
    status: 422,
    vi: 'Hãy chụp ảnh khuôn mặt để xác thực cho hồ sơ này.',
    en: 'Take a selfie to be verified for this case.',
  },
  too_many_invitations: {
    status: 429,
    vi: 'Hôm nay bạn đã gửi quá nhiều lời mời. Hãy thử lại vào ngày mai.',
    en: 'You have sent too many invitations today. Try again tomorrow.',
  },
  transaction_not_of_type: {
    status: 422,
    vi: 'Giao dịch này không thuộc loại yêu cầu của hồ sơ.',
    en: "This transaction does not belong to the case's type.",
  },
  capacity_not_of_transaction: {
    status: 422,
    vi: 'Tư cách này không có trong giao dịch của hồ sơ.',
    en: "This capacity has no place in the case's transaction.",
  },
} satisfies ErrorTable;
