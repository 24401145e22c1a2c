import { cleanLine, foldAccents } from './text';

export interface Province {
  code: string;
  name: string;
  /** A centrally run city: thành phố, where the others are tỉnh. */
  city: boolean;
  /** Provinces that it absorbed on 2025-07-01. Papers still show these names. */
  formerNames: readonly string[];
}

const CITIES = ['01', '31', '46', '48', '79', '92'];

const NAMES: readonly (readonly [code: string, name: string, ...former: string[]])[] = [
  ['01', 'Hà Nội'],
  ['04', 'Cao Bằng'],
  ['08', 'Tuyên Quang', 'Hà Giang'],
  ['11', 'Điện Biên'],
  ['12', 'Lai Châu'],
  ['14', 'Sơn La'],
  ['15', 'Lào Cai', 'Yên Bái'],
  ['19', 'Thái Nguyên', 'Bắc Kạn'],
  ['20', 'Lạng Sơn'],
  ['22', 'Quảng Ninh'],
  ['24', 'Bắc Ninh', 'Bắc Giang'],
  ['25', 'Phú Thọ', 'Vĩnh Phúc', 'Hòa Bình'],
  ['31', 'Hải Phòng', 'Hải Dương'],
  ['33', 'Hưng Yên', 'Thái Bình'],
  ['37', 'Ninh Bình', 'Hà Nam', 'Nam Định'],
  ['38', 'Thanh Hóa'],
  ['40', 'Nghệ An'],
  ['42', 'Hà Tĩnh'],
  ['44', 'Quảng Trị', 'Quảng Bình'],
  ['46', 'Huế', 'Thừa Thiên Huế'],
  ['48', 'Đà Nẵng', 'Quảng Nam'],
  ['51', 'Quảng Ngãi', 'Kon Tum'],
  ['52', 'Gia Lai', 'Bình Định'],
  ['56', 'Khánh Hòa', 'Ninh Thuận'],
  ['66', 'Đắk Lắk', 'Phú Yên'],
  ['68', 'Lâm Đồng', 'Đắk Nông', 'Bình Thuận'],
  ['75', 'Đồng Nai', 'Bình Phước'],
  ['79', 'Hồ Chí Minh', 'Bình Dương', 'Bà Rịa - Vũng Tàu'],
  ['80', 'Tây Ninh', 'Long An'],
  ['82', 'Đồng Tháp', 'Tiền Giang'],
  ['86', 'Vĩnh Long', 'Bến Tre', 'Trà Vinh'],
  ['91', 'An Giang', 'Kiên Giang'],
  ['92', 'Cần Thơ', 'Hậu Giang', 'Sóc Trăng'],
  ['96', 'Cà Mau', 'Bạc Liêu'],
];

/** Short forms and other spellings, without accents. */
const OTHER_SPELLINGS: Record<string, string[]> = {
  '01': ['hn', 'hanoi', 'tphn', 'ha tay'],
  '19': ['bac can'],
  '51': ['kontum'],
  '66': ['dac lac', 'dak lac', 'daklak'],
  '68': ['dac nong', 'daknong'],
  '79': ['hcm', 'tphcm', 'sai gon', 'brvt'],
};

export const PROVINCES: readonly Province[] = NAMES.map(([code, name, ...formerNames]) => ({
  code,
  name,
  city: CITIES.includes(code),
  formerNames,
}));

export function provinceByCode(code: string): Province | null {
  return PROVINCES.find(province => province.code === code) ?? null;
}

/** `thành phố Hà Nội` or `tỉnh Phú Thọ`. */
export function provinceTitle({ name, city }: Province): string {
  return `${city ? 'thành phố' : 'tỉnh'} ${name}`;
}

const WORD = /[\p{L}\p{N}]+/gu;
const COUNTRY_OR_POSTCODE = /(?:[\s,;.-]+(?:vi[eệ]t ?nam|vn|\d{5,6})){1,2}[\s.]*$/;

const SPELLINGS = PROVINCES.flatMap(province =>
  [province.name, ...province.formerNames, ...(OTHER_SPELLINGS[province.code] ?? [])].map(name => ({
    province,
    words: foldAccents(name).match(WORD) ?? [],
  })),
);

/**
 * Streets, communes and districts often bear a province's name. Accents and commas count here: in
 * `Đan Phượng, Hà Nội` no phường is meant.
 */
const SMALLER_PLACE =
  /(?<!\p{L})(?:đường|duong|(?<!th[aà]nh )ph[oố]|x[aã]|phường|phuong|qu[aậ]n|huy[eệ]n|th[iị] tr[aấ]n|th[oô]n|[aấ]p) $/u;

/**
 * Today's province of an address, which names it last by its present or former name. A closing
 * note such as `(nay là tỉnh Phú Thọ)` counts, and one such as `(cũ)` is passed over.
 */
export function provinceOfAddress(address: string): Province | null {
  return lastProvince(address) ?? lastProvince(address.replace(/\([^()]*\)/g, ''));
}

function lastProvince(address: string): Province | null {
  const text = cleanLine(address).toLowerCase().replace(COUNTRY_OR_POSTCODE, '');
  const typed = [...text.matchAll(WORD)].map(({ 0: word, index }) => ({
    word: foldAccents(word),
    index,
  }));
  const endsWith = ({ words }: { words: readonly string[] }): boolean => {
    const tail = typed.slice(-words.length);
    const named = words.every((word, place) => word === tail[place]?.word);
    return named && !SMALLER_PLACE.test(text.slice(0, tail[0]?.index));
  };
  return SPELLINGS.find(endsWith)?.province ?? null;
}
