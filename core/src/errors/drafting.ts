import type { ErrorEntry, ErrorTable } from './define';

const invalid = (vi: string, en: string): ErrorEntry => ({ status: 400, vi, en });
const blocked = (vi: string, en: string): ErrorEntry => ({ status: 409, vi, en });

export const draftingErrors = {
  field_unknown: invalid('Không có trường thông tin này.', 'There is no such field.'),
  field_money_invalid: invalid(
    'Nhập số tiền bằng đồng, ví dụ 1.500.000.000 hoặc 1,5 tỷ.',
    'Enter an amount in đồng, such as 1.500.000.000 or 1,5 tỷ.',
  ),
  field_money_ambiguous: invalid(
    'Số tiền này có thể hiểu theo hai cách. Hãy ghi đủ chữ số, ví dụ 1.500.000.000.',
    'This amount can be read in two ways. Write all its digits, such as 1.500.000.000.',
  ),
  field_area_invalid: invalid(
    'Nhập diện tích bằng mét vuông, ví dụ 85,5.',
    'Enter an area in square metres, such as 85,5.',
  ),
  field_area_ambiguous: invalid(
    'Diện tích này có thể hiểu theo hai cách. Hãy ghi 1250 hoặc 1,25.',
    'This area can be read in two ways. Write it like 1250 or 1,25.',
  ),
  field_months_invalid: invalid(
    'Nhập số tháng, ví dụ 18 hoặc 2 năm.',
    'Enter a number of months, such as 18 or 2 years.',
  ),
  field_day_invalid: invalid(
    'Nhập một ngày có thật theo dạng ngày/tháng/năm.',
    'Enter a real date as dd/mm/yyyy.',
  ),
  field_day_ambiguous: invalid('Ghi năm đủ bốn chữ số.', 'Write all four digits of the year.'),
  field_serial_invalid: invalid(
    'Số phát hành gồm 2 chữ cái và 8 chữ số, hoặc 1 đến 2 chữ cái và 6 chữ số.',
    'A serial has 2 letters and 8 digits, or 1 or 2 letters and 6 digits.',
  ),
  field_number_invalid: invalid(
    'Nhập số như ghi trên giấy chứng nhận, ví dụ 125 hoặc 12A.',
    'Enter the number as the certificate shows it, such as 125 or 12A.',
  ),
  field_plate_invalid: invalid(
    'Nhập biển số, ví dụ 30A-123.45 hoặc 29-B1 123.45.',
    'Enter a plate, such as 30A-123.45 or 29-B1 123.45.',
  ),
  field_code_invalid: invalid(
    'Nhập từ 4 đến 30 chữ cái không dấu và chữ số.',
    'Enter 4 to 30 plain letters and digits.',
  ),
  field_choice_invalid: invalid('Hãy chọn một giá trị trong danh sách.', 'Pick one from the list.'),

  draft_no_transaction: blocked(
    'Hãy chọn loại giao dịch trước.',
    'Choose the kind of transaction first.',
  ),
  draft_parties_waiting: blocked(
    'Còn {count} người chưa tham gia hoặc chưa được xác thực.',
    'Parties who have not joined or are not verified: {count}.',
  ),
  draft_capacity_missing: blocked(
    'Hãy chọn tư cách phù hợp với giao dịch cho từng người tham gia.',
    'Give each party a capacity that fits the transaction.',
  ),
  draft_side_missing: blocked('Hồ sơ chưa có: {side}.', 'The case has nobody as: {side}.'),
  draft_values_missing: blocked('Còn thiếu: {fields}.', 'Still missing: {fields}.'),
  draft_card_incomplete: blocked(
    'Còn thiếu của người thứ {party}: {fields}. Hãy thêm vào các trường thẻ căn cước, cùng số định danh của người đó.',
    'Still missing for party {party}: {fields}. Add ID card fields for this, with their ID number.',
  ),
  draft_values_unconfirmed: blocked('Cần xác nhận: {fields}.', 'Still to confirm: {fields}.'),
  draft_values_invalid: blocked('Cần sửa lại: {fields}.', 'Still to correct: {fields}.'),
  draft_too_long: blocked(
    'Nội dung đã nhập dài {count} ký tự; một văn bản có tối đa {limit} ký tự.',
    'The typed values come to {count} characters, and a deed takes at most {limit}.',
  ),
  draft_pages_missing: blocked(
    'Hãy thêm ảnh các trang của giấy tờ cần chứng thực.',
    'Add the pages of the document to certify.',
  ),
  draft_unprintable: blocked(
    'Phông chữ của văn bản không in được ký tự {characters} trong: {field}. Hãy viết lại bằng chữ tiếng Việt.',
    "The deed's typeface cannot print {characters} in: {field}. Rewrite it in Vietnamese letters.",
  ),
  draft_needed: blocked(
    'Hãy tạo dự thảo từ thông tin hiện tại của hồ sơ.',
    'Generate a draft from the case as it now stands.',
  ),
  forward_barred: blocked(
    'Pháp luật không cho phép tiếp tục. {rule} ({article}).',
    'The law bars this case. {rule} ({article}).',
  ),
  forward_rule_open: blocked(
    'Danh mục pháp lý còn điều kiện chưa xác định được: {rule} ({article}).',
    'The legal checklist has a rule that must be settled: {rule} ({article}).',
  ),
  forward_notary_unknown: invalid(
    'Hãy chọn một công chứng viên đang làm việc tại tổ chức này.',
    'Choose a notary who works at this office.',
  ),
  forward_already_signed: blocked(
    'Đã có người ký. Muốn đổi công chứng viên hoặc địa điểm, phải từ chối ký và làm lại.',
    'Someone has signed. To change the notary or the place, the round must be rejected.',
  ),
  correction_open: blocked(
    'Văn bản này đang có một hồ sơ sửa đổi chưa kết thúc.',
    'A correction of this deed is already under way.',
  ),
  correction_superseded: blocked(
    'Văn bản này đã được sửa đổi. Hãy yêu cầu sửa đổi trên bản mới nhất.',
    'This deed has been corrected. Ask for a correction of the latest version.',
  ),
  complexity_not_allowed: blocked(
    'Chỉ hồ sơ công chứng mới có thời hạn dành cho vụ việc phức tạp.',
    'Only a notarization has a longer deadline for complex cases.',
  ),
} satisfies ErrorTable;
