import { takesType } from '../../cases/transactions';
import { formatDay } from '../../time';
import { WORKING_DAYS } from '../figures';
import { barred, decree23, law, met, open, type Check } from './check';

export const competence: Check = {
  rule: 'who',
  title: {
    vi: 'Tổ chức phải có thẩm quyền với loại yêu cầu này',
    en: 'The office must be one that may take this type',
  },
  article: decree23('5'),
  judge: ({ office, type }) =>
    takesType(office.type, type)
      ? met('Tổ chức có thẩm quyền.', 'This office may take it.')
      : barred(
          'Đơn vị chứng thực không được công chứng.',
          'A certification unit may not notarize.',
        ),
};

export const place: Check = {
  rule: 'place',
  title: {
    vi: 'Ký tại trụ sở, trừ khi đã ghi lý do và địa điểm khác',
    en: 'Signing is at the office, unless a reason and an address are recorded',
  },
  article: law('46'),
  judge({ arrangement }) {
    if (!arrangement) return open('Ghi nhận khi trình ký.', 'Recorded when the case is forwarded.');
    if (!arrangement.offSite) return met('Ký tại trụ sở.', 'Signing is at the office.');
    const { address, reason } = arrangement.offSite;
    return met(
      `Ký tại ${address}. Lý do: ${reason}`,
      `Signing is at ${address}. Reason: ${reason}`,
    );
  },
};

export const originals: Check = {
  rule: 'originals',
  title: { vi: 'Phải đối chiếu bản chính giấy tờ', en: 'The original papers must be compared' },
  article: law('42(7)'),
  judge: ({ witnessed }) =>
    witnessed
      ? met('Đã đối chiếu bản chính.', 'The originals were compared.')
      : open('Xác nhận khi chứng kiến việc ký.', 'Confirmed at the witnessed signing.'),
};

export const presence: Check = {
  rule: 'witnessed',
  title: {
    vi: 'Phải ký trước mặt công chứng viên và có ảnh chụp',
    en: 'Everyone must sign before the notary, with a photo on file',
  },
  article: law('50(1), 65'),
  judge: ({ witnessed }) =>
    witnessed
      ? met('Mọi người đã có mặt trước công chứng viên.', 'Everyone has been before the notary.')
      : open(
          'Còn người chưa có mặt trước công chứng viên.',
          'Not everyone has been before the notary yet.',
        ),
};

export const deadline: Check = {
  rule: 'deadline',
  title: {
    vi: `Giải quyết trong ${WORKING_DAYS.ordinary} ngày làm việc, hoặc ${WORKING_DAYS.complex} nếu phức tạp`,
    en: `Due in ${WORKING_DAYS.ordinary} working days, or ${WORKING_DAYS.complex} if complex`,
  },
  article: law('45'),
  judge({ dueOn, today, sealed }) {
    if (!dueOn) return null;
    const day = formatDay(dueOn);
    if (today > dueOn) return open(`Đã quá hạn ngày ${day}.`, `Past its due date of ${day}.`);
    return sealed
      ? met(`Hoàn thành trong hạn (${day}).`, `Finished by its due date of ${day}.`)
      : met(`Còn trong hạn, đến hết ngày ${day}.`, `In time until the end of ${day}.`);
  },
};
