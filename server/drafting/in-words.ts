import { formatMoney } from '@notary/core/formats/numbers';
import { vietnamDay, vietnamTime, type Day } from '@notary/core/time';
import { doReadNumber, ReadingConfig } from 'read-vietnamese-number';

const READING = Object.assign(new ReadingConfig(), {
  unit: [],
  pointText: 'phẩy',
  oddText: 'linh',
  units: [[], ['nghìn'], ['triệu'], ['tỷ'], ['nghìn', 'tỷ'], ['triệu', 'tỷ'], ['tỷ', 'tỷ']],
});

export function numberInWords(value: number): string {
  // The library reads 1,200 billion as `một nghìn tỷ hai trăm tỷ`.
  return doReadNumber(String(value), READING).replace(/nghìn tỷ (?=.*tỷ)/, 'nghìn ');
}

/** `03 (ba)`. */
export function countInWords(count: number): string {
  return `${String(count).padStart(2, '0')} (${numberInWords(count)})`;
}

export function moneyInWords(vnd: number): string {
  return `${formatMoney(vnd)} (bằng chữ: ${numberInWords(vnd)} đồng)`;
}

/** The date in digits and then in words (Law on Notarization, article 47). */
export function dayInWords(day: Day): string {
  const [year = '', month = '', date = ''] = day.split('-');
  const monthName = month === '04' ? 'tư' : numberInWords(Number(month));
  const words = `ngày ${numberInWords(Number(date))}, tháng ${monthName}, năm ${numberInWords(Number(year))}`;
  return `ngày ${date} tháng ${month} năm ${year} (${words})`;
}

/** The texts of the blanks that every deed reserves for what is known only at sealing. */
export function sealingBlanks(seal: {
  sealedAt: Date;
  bookNumber: string;
  registryNumber: string;
}): Record<'date' | 'bookNumber' | 'registryNumber', string> {
  const [hours, minutes] = vietnamTime(seal.sealedAt).split(':');
  return {
    date: `Hôm nay, hồi ${hours} giờ ${minutes} phút, ${dayInWords(vietnamDay(seal.sealedAt))},`,
    bookNumber: seal.bookNumber,
    registryNumber: seal.registryNumber,
  };
}
