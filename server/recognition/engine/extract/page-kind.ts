import type { PageKind } from '../../recognizer';
import { findLabels, hasLabel } from './labels';
import type { Line, PageText } from './page-text';

const TITLES: Record<Exclude<PageKind, 'id_back' | 'other'>, string[]> = {
  contract: [
    'hop dong mua ban',
    'hop dong chuyen nhuong',
    'hop dong tang cho',
    'hop dong ban',
    'giay ban',
    'giay mua ban',
    'giay chuyen nhuong',
    'giay sang nhuong',
    'van ban chuyen nhuong',
  ],
  land_certificate: [
    'giay chung nhan quyen su dung dat',
    'giay chung nhan quyen so huu nha',
    'chung nhan quyen su dung dat',
  ],
  vehicle_registration: [
    'chung nhan dang ky xe',
    'giay chung nhan dang ky xe',
    'dang ky xe',
    'giay dang ky xe',
    'dang ky mo to',
    'chung nhan dang ky ro mooc',
  ],
  id_front: [
    'can cuoc',
    'the can cuoc',
    'chung minh nhan dan',
    'giay chung minh nhan dan',
    'citizen identity card',
    'identity card',
  ],
};
/** Papers of these kinds cite cards, parcels and parties too, but are none of the above. */
const OTHER_TITLE =
  /^\W*(?:hop dong|giay|don |bien ban|bien lai|thong bao|quyet dinh|hoa don|to khai|trich luc|ban an|di chuc|van ban|phieu|ho chieu|so ho khau)/;
const TITLE_LINES = 14;

/** The title decides. A page without one, such as an inner page, is known by what it holds. */
export function pageKind(page: PageText): PageKind {
  if (page.lines.filter(isMachineLine).length >= 2) return 'id_back';
  const titles = Object.entries(TITLES).flatMap(([kind, phrases]) =>
    findLabels(page, phrases).map(label => ({ kind: kind as PageKind, label })),
  );
  for (const line of page.lines.slice(0, TITLE_LINES).filter(isSetAsTitle)) {
    const title = titles.find(({ label }) => line.tokens.slice(0, 2).includes(label.first));
    if (title) return title.kind;
    if (OTHER_TITLE.test(line.folded) && !/^\W*giay chung nhan\W*$/.test(line.folded))
      return 'other';
  }
  return kindByContent(page);
}

/** A line of a machine-readable zone, as Tesseract garbles it. */
export function isMachineLine({ text }: Line): boolean {
  const packed = text.replaceAll(' ', '');
  if (packed.length < 22 || packed.length > 42) return false;
  return /<.*<|[«<]{2}|VN[MN]\S{20}/.test(packed) || /\d{15}/.test(packed);
}

function isSetAsTitle({ text }: Line): boolean {
  return (
    text.replace(/\P{Ll}/gu, '').length < text.replace(/\P{Lu}/gu, '').length / 2 &&
    !/:.*\d/.test(text)
  );
}

function kindByContent(page: PageText): PageKind {
  const count = (phrases: string[]): number =>
    new Set(findLabels(page, phrases).map(({ phrase }) => phrase)).size;
  const parties = count([
    'ben a',
    'ben b',
    'ben ban',
    'ben mua',
    'ben chuyen nhuong',
    'ben nhan chuyen nhuong',
  ]);
  if (parties >= 2)
    return hasLabel(page, ['mua ban', 'chuyen nhuong', 'tang cho', 'ben ban', 'ben mua'])
      ? 'contract'
      : 'other';
  if (
    hasLabel(page, [
      'thua dat nha o va tai san',
      'thong tin thua dat',
      'nguoi su dung dat chu so huu',
      'thua dat duoc quyen su dung',
    ])
  ) {
    return 'land_certificate';
  }
  if (count(['ten chu xe', 'so khung', 'so may', 'bien so dang ky', 'nhan hieu']) >= 4)
    return 'vehicle_registration';
  if (page.lines.length > 30) return 'other';
  if (
    count([
      'dac diem nhan dang',
      'dau vet rieng',
      'ngon tro',
      'noi dang ky khai sinh',
      'date of issue',
    ]) >= 2
  )
    return 'id_back';
  return count([
    'full name',
    'date of birth',
    'nationality',
    'personal identification number',
    'place of origin',
  ]) >= 4
    ? 'id_front'
    : 'other';
}
