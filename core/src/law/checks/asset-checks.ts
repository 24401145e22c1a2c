import { assetsIn } from '../../fields';
import { provinceOfAddress } from '../../formats/provinces';
import { barred, law, met, unsettled, type Check } from './check';

export const territory: Check = {
  rule: 'territory',
  title: {
    vi: 'Bất động sản phải thuộc tỉnh nơi tổ chức đặt trụ sở',
    en: "Real estate must lie in the office's province",
  },
  article: law('44'),
  judge({ transaction, fields, office }) {
    const keys = fields.map(field => field.key);
    const lands = transaction
      ? assetsIn(transaction, keys).filter(({ name }) => name === 'land')
      : [];
    if (lands.length === 0) return null;
    if (transaction === 'power_of_attorney') {
      return met('Văn bản ủy quyền không bị giới hạn địa hạt.', 'A power of attorney is exempt.');
    }
    const provinces = lands.map(({ prefix }) =>
      provinceOfAddress(fields.find(field => field.key === `${prefix}.address`)?.value ?? ''),
    );
    const outside = provinces.find(province => province && province.code !== office.provinceCode);
    if (outside) {
      return barred(`Có thửa đất thuộc ${outside.name}.`, `A parcel lies in ${outside.name}.`);
    }
    const [province] = provinces;
    return province && !provinces.includes(null)
      ? met(`Bất động sản thuộc ${province.name}.`, `The real estate lies in ${province.name}.`)
      : unsettled(
          'Hãy ghi tên tỉnh, thành phố ở cuối địa chỉ của từng thửa đất. Có thể dùng tên cũ.',
          "End each parcel's address with its province or city. A former name will do.",
        );
  },
};

export const seized: Check = {
  rule: 'seized',
  title: {
    vi: 'Tài sản và người tham gia không được thuộc diện bị ngăn chặn',
    en: 'No official block may cover the asset or a party',
  },
  article: { vi: 'Luật Đất đai, Điều 45(1)', en: 'Land Law, article 45(1)' },
  judge({ blocks }) {
    const list = blocks.map(({ issuer, reference }) => `${reference} (${issuer})`).join('; ');
    return list
      ? barred(`Đang bị ngăn chặn theo: ${list}.`, `Blocked by: ${list}.`)
      : met(
          'Danh sách ngăn chặn của tổ chức không có quyết định nào liên quan.',
          "The office's blocked list has no official block on them.",
        );
  },
};
