import type { Wording } from '@notary/core/wording';

/** The pages under Profile. They ship inside the app, so they open offline and signed out. */
export const INFO_PAGES = {
  about: [
    {
      heading: { en: 'What it does', vi: 'Chức năng' },
      text: {
        en: 'It takes a contract, a declaration or a certification from your request to a digitally signed PDF. You prepare it on your phone, the office reviews it, and you sign before a notary.',
        vi: 'Ứng dụng giúp bạn thực hiện hợp đồng, văn bản cam kết hoặc việc chứng thực, từ lúc nộp yêu cầu đến khi nhận tệp PDF có chữ ký số. Bạn chuẩn bị trên điện thoại, văn phòng thụ lý, và bạn ký trước mặt công chứng viên.',
      },
    },
    {
      heading: { en: 'Who runs it', vi: 'Đơn vị vận hành' },
      text: {
        en: 'The organization that runs the server named below. The app talks to that server and to no other, and it has no advertising or analytics.',
        vi: 'Tổ chức vận hành máy chủ ghi bên dưới. Ứng dụng chỉ kết nối với máy chủ này, không có quảng cáo và không thu thập số liệu sử dụng.',
      },
    },
  ],
  faq: [
    {
      heading: { en: 'Can I sign from home?', vi: 'Tôi có thể ký tại nhà không?' },
      text: {
        en: 'Not alone. The law requires a notary to be with you when you sign. Once the notary has recorded that you are present, you have an hour to sign with your PIN.',
        vi: 'Bạn không thể tự ký khi vắng mặt công chứng viên. Pháp luật yêu cầu bạn ký trước sự chứng kiến của công chứng viên. Sau khi công chứng viên ghi nhận bạn có mặt, bạn có một giờ để ký bằng mã PIN.',
      },
    },
    {
      heading: {
        en: 'My identity check failed. What now?',
        vi: 'Tôi cần làm gì khi xác thực danh tính không thành công?',
      },
      text: {
        en: 'Retake the photos in even light and check the details against your card. You have 3 tries a day. You can also take your card to an office, where a notary checks it in person.',
        vi: 'Hãy chụp lại ở nơi đủ sáng và đối chiếu thông tin với thẻ. Mỗi ngày bạn có 3 lần thử. Bạn cũng có thể mang thẻ đến văn phòng để công chứng viên đối chiếu trực tiếp.',
      },
    },
    {
      heading: { en: 'I forgot my signing PIN.', vi: 'Tôi quên mã PIN ký số.' },
      text: {
        en: 'Choose a new one under Signing PIN in your profile. You prove again who you are, and get a new key. What you signed before stays valid. Nobody at the office can see your PIN.',
        vi: 'Hãy đặt lại trong mục Mã PIN ký số của trang Cá nhân. Bạn sẽ xác thực lại danh tính và được cấp khóa mới. Văn bản đã ký vẫn giữ nguyên giá trị. Không ai ở văn phòng xem được mã PIN của bạn.',
      },
    },
    {
      heading: {
        en: 'How can a bank or an office check my deed?',
        vi: 'Ngân hàng, cơ quan kiểm tra văn bản của tôi thế nào?',
      },
      text: {
        en: 'They scan the QR code on it, or open the PDF under Verify. Neither needs an account. Send them the PDF itself: a printout or a photo carries no digital signature.',
        vi: 'Họ quét mã QR trên văn bản hoặc mở tệp PDF trong mục Kiểm tra, không cần tài khoản. Hãy gửi chính tệp PDF, vì bản in hay ảnh chụp không mang chữ ký số.',
      },
    },
    {
      heading: {
        en: 'What works without a connection?',
        vi: 'Tôi dùng được chức năng nào khi không có mạng?',
      },
      text: {
        en: 'Cases and documents that you have opened before. New requests and pages wait on your phone and are sent when the connection returns. Signing, identity checks and risk checks need a connection.',
        vi: 'Bạn xem được hồ sơ và tài liệu đã mở trước đó. Yêu cầu và trang mới được giữ trên máy và gửi đi khi có mạng. Việc ký, xác thực danh tính và kiểm tra rủi ro cần có mạng.',
      },
    },
    {
      heading: {
        en: 'A document says that its integrity failed.',
        vi: 'Ứng dụng báo tài liệu không còn toàn vẹn.',
      },
      text: {
        en: 'The file no longer matches the fingerprint recorded when it was sealed. Do not rely on that copy, and tell the office that issued it.',
        vi: 'Tệp không còn khớp với mã băm đã ghi khi đóng dấu. Không sử dụng bản này và hãy báo cho văn phòng đã phát hành.',
      },
    },
    {
      heading: { en: 'I lost my phone.', vi: 'Tôi bị mất điện thoại.' },
      text: {
        en: 'Sign in on another device, confirm it, and revoke the lost one under Devices. Nobody can sign for you without your PIN and a notary present.',
        vi: 'Hãy đăng nhập và xác nhận trên thiết bị khác, rồi thu hồi máy đã mất trong mục Thiết bị. Không ai ký thay bạn được nếu không có mã PIN và công chứng viên chứng kiến.',
      },
    },
  ],
  terms: [
    {
      heading: { en: 'Your account', vi: 'Tài khoản của bạn' },
      text: {
        en: 'An account is for one person, aged 18 or over, with their own ID card and phone number. Do not give your sign-in codes or your signing PIN to anyone, office staff included.',
        vi: 'Mỗi tài khoản dành cho một người từ đủ 18 tuổi, dùng thẻ căn cước và số điện thoại của chính mình. Không cung cấp mã đăng nhập hay mã PIN ký số cho bất kỳ ai, kể cả nhân viên văn phòng.',
      },
    },
    {
      heading: { en: 'Your papers', vi: 'Giấy tờ của bạn' },
      text: {
        en: 'You answer for the truth and lawfulness of what you submit, and you bring the originals to the signing. Invite only people who really take part in the transaction.',
        vi: 'Bạn chịu trách nhiệm về tính chính xác, hợp pháp của giấy tờ đã nộp và phải xuất trình bản chính khi ký. Chỉ mời những người thực sự tham gia giao dịch.',
      },
    },
    {
      heading: { en: 'Signing', vi: 'Việc ký' },
      text: {
        en: 'Entering your PIN signs the document that is shown to you. Read all of it first. You may refuse to sign. A sealed document cannot be changed: a correction is a new document.',
        vi: 'Nhập mã PIN là bạn ký vào văn bản đang hiển thị. Hãy đọc toàn bộ trước khi ký. Bạn có quyền từ chối ký. Văn bản đã đóng dấu không thể sửa; việc sửa lỗi được lập thành văn bản mới.',
      },
    },
    {
      heading: { en: 'The office decides', vi: 'Thẩm quyền giải quyết' },
      text: {
        en: 'The notary or certifying officer decides whether a request can be granted. Fees shown in the app are estimates, and are paid to the office. The app gives no legal advice.',
        vi: 'Công chứng viên hoặc người thực hiện chứng thực quyết định việc giải quyết yêu cầu. Mức phí trong ứng dụng là tạm tính và được nộp tại văn phòng. Ứng dụng không tư vấn pháp luật.',
      },
    },
    {
      heading: { en: 'Demonstrations', vi: 'Bản dùng thử' },
      text: {
        en: 'When the app is marked as a demo, its checks and documents have no legal effect. Do not enter real personal data there.',
        vi: 'Khi ứng dụng ghi là bản dùng thử, việc xác thực và các văn bản không có giá trị pháp lý. Không nhập dữ liệu cá nhân thật vào bản dùng thử.',
      },
    },
  ],
  privacy: [
    {
      heading: { en: 'What is collected', vi: 'Dữ liệu được thu thập' },
      text: {
        en: 'Your phone number, the details and photos of your ID card, a selfie, the papers and details of your cases, your signatures, and the photo taken at a signing. Photos of your face and your card are sensitive personal data.',
        vi: 'Số điện thoại, thông tin và ảnh thẻ căn cước, ảnh khuôn mặt, giấy tờ và nội dung hồ sơ, chữ ký số và ảnh chụp khi ký. Ảnh khuôn mặt và ảnh thẻ là dữ liệu cá nhân nhạy cảm.',
      },
    },
    {
      heading: { en: 'Why', vi: 'Mục đích' },
      text: {
        en: 'To verify who you are, to notarize or certify what you ask for, to warn of fraud, and to keep the records that the law requires. It is not sold or used for advertising.',
        vi: 'Để xác thực danh tính, công chứng hoặc chứng thực theo yêu cầu, cảnh báo gian lận và lưu trữ hồ sơ theo luật định. Dữ liệu không bị bán hay dùng cho quảng cáo.',
      },
    },
    {
      heading: { en: 'Who receives it', vi: 'Ai được tiếp cận' },
      text: {
        en: 'The office that handles your case, and its other parties, who never see your selfie. Your identity is checked against the national population database. Notarized records go to the state notarial authority. An SMS provider gets your phone number. Each time staff view your papers, it is logged.',
        vi: 'Văn phòng thụ lý hồ sơ và các bên trong hồ sơ; các bên không xem được ảnh khuôn mặt của bạn. Danh tính được đối chiếu với Cơ sở dữ liệu quốc gia về dân cư. Hồ sơ đã công chứng được gửi đến cơ quan quản lý nhà nước về công chứng. Nhà cung cấp tin nhắn nhận số điện thoại của bạn. Mỗi lần nhân viên xem giấy tờ của bạn đều được ghi lại.',
      },
    },
    {
      heading: { en: 'How it is protected', vi: 'Cách bảo vệ' },
      text: {
        en: 'It is encrypted on its way, on the server and on this device. Signing out erases what the device has kept. A PDF that you share or download is yours to protect.',
        vi: 'Dữ liệu được mã hóa khi truyền, trên máy chủ và trên thiết bị này. Đăng xuất sẽ xóa dữ liệu đã lưu trên máy. Bạn tự bảo quản tệp PDF đã chia sẻ hoặc tải về.',
      },
    },
    {
      heading: { en: 'How long it is kept', vi: 'Thời hạn lưu trữ' },
      text: {
        en: 'The law keeps a notarized record for at least 30 years for real estate and 10 years otherwise, and a signature certification for 2 years. Entries in the office’s books are kept for good.',
        vi: 'Theo luật, hồ sơ công chứng được lưu ít nhất 30 năm đối với bất động sản và 10 năm đối với giao dịch khác; hồ sơ chứng thực chữ ký được lưu 2 năm. Sổ của văn phòng được lưu vĩnh viễn.',
      },
    },
    {
      heading: { en: 'Your rights', vi: 'Quyền của bạn' },
      text: {
        en: 'You may see your data, withdraw a consent, have a person review a failed identity check, and ask for deletion, which is done within 30 days. If the law keeps a record, you are told which one, and until when.',
        vi: 'Bạn có quyền xem dữ liệu, rút lại sự đồng ý, yêu cầu người có thẩm quyền xem xét lại kết quả xác thực và yêu cầu xóa dữ liệu; việc xóa hoàn tất trong 30 ngày. Nếu hồ sơ phải lưu theo luật, bạn được thông báo lý do và thời hạn lưu.',
      },
    },
  ],
} satisfies Record<string, { heading: Wording; text: Wording }[]>;
