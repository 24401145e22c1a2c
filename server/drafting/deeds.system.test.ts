import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { TRANSACTIONS } from '@notary/core/cases/transactions';
import { exportBookPdf, exportBookSheet, readBook } from '@notary/core/contract/books';
import { refuseCase } from '@notary/core/contract/cases';
import { DEMO_PIN } from '@notary/core/contract/demo';
import { forwardCase, getArrangement } from '@notary/core/contract/drafting';
import { getRootCertificate, setPin } from '@notary/core/contract/signing';
import { Transaction } from '@notary/core/model';
import { vietnamYear } from '@notary/core/time';
import { unzipSync } from 'fflate';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { advanceCase } from '../demo/case-steps';
import { readSpecimen } from '../demo/specimens';
import { readQr } from '../recognition/engine/readers/qr';
import { caseAt } from '../testing/cases';
import { program } from '../testing/programs';
import { useTestServer } from '../testing/test-server';
import { pdfOf, viewOf } from './testing/deeds';

const server = useTestServer();
let folder: string;

const run = async (name, args: string): Promise<string> =>
  (await promisify(execFile)(program(name), args.split(' '), { cwd: folder, maxBuffer: 1e8 }))
    .stdout;
const save = (name: string, bytes) => writeFile(join(folder, `${name}.pdf`), bytes);
const textOf = async (name: string) =>
  (await run('pdftotext', `-raw ${name}.pdf -`)).replace(/\s+/g, ' ');

async function qrCodeOn(name: string, page: number) {
  await run('pdftoppm', `-r 150 -f ${page} -singlefile -gray ${name}.pdf ${name}`);
  const image = await readFile(join(folder, `${name}.pgm`));
  const [, width, height] = image.toString('latin1', 0, 20).split(/\s/).map(Number);
  return readQr({ pixels: image.subarray(-width * height), width, height });
}

async function expectPdfA(...names: string[]) {
  const report = await run(
    'verapdf',
    `--flavour 2b --format text ${names.map(name => `${name}.pdf`).join(' ')}`,
  );
  expect(report.match(/^PASS/gm)).toHaveLength(names.length);
}

/** The signers, the notary and the office's seal. */
async function expectSigned(name: string, signers: number) {
  const report = await run(
    'pyhanko',
    `sign validate --trust root.pem --trust-replace --no-revocation-check ${name}.pdf`,
  );
  expect(report.match(/:INTACT:TRUSTED/g).length).toBeGreaterThanOrEqual(signers + 2);
  expect(report).not.toMatch(/ILLEGAL|NONSTANDARD|INVALID|UNTRUSTED/);
}

function expectUnbrokenPages(text: string, count: number) {
  const numbers = Array.from({ length: count }, (_, page) => `Trang ${page + 1}/${count}`);
  expect(text.match(/Trang \d+\/\d+/g)).toEqual(numbers);
  expect(text.match(/BẢN MẪU \(SPECIMEN\)/g)).toHaveLength(count);
  expect(text).toContain(`này gồm ${String(count).padStart(2, '0')} (`);
}

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'notary-deeds-'));
  await writeFile(join(folder, 'root.pem'), (await server.client()(getRootCertificate)).bytes);
});
afterAll(() => rm(folder, { recursive: true }));

const TELLING_WORDS: Record<Transaction, string> = {
  land_sale: '2.000.000.000 đồng (bằng chữ: hai tỷ đồng)',
  gift: 'HỢP ĐỒNG TẶNG CHO QUYỀN SỬ DỤNG ĐẤT',
  vehicle_sale: 'Loại xe: Ô tô; nhãn hiệu: TOYOTA',
  mortgage: 'Thời hạn vay là 36 (ba mươi sáu) tháng',
  lease: 'Tổng tiền thuê của cả thời hạn là 288.000.000 đồng',
  power_of_attorney: 'thủ tục cấp đổi giấy chứng nhận',
  declaration: 'không có tranh chấp về ranh giới',
  certified_copy: 'CHỨNG THỰC BẢN SAO ĐÚNG VỚI BẢN CHÍNH',
  certified_signature: 'Sơ yếu lý lịch, gồm 02 (hai) trang',
};

describe('each template', () => {
  test.each(Transaction.options)(
    '%s is taken to Notarized, and pyHanko accepts the file',
    async transaction => {
      const pages = [await readSpecimen('land-certificate'), await readSpecimen('seller-id-front')];
      const deed = await caseAt(server, 'sealed', { transaction, pages });
      const { office } = deed;
      const { status, document, bookNumber, registryNumber } = await viewOf(deed);
      const { arrangement } = await office.clerk.call(getArrangement, { params: deed.params });
      await save(transaction, await pdfOf(deed));

      const text = await textOf(transaction);
      expect(status).toBe('notarized');
      for (const words of [
        TELLING_WORDS[transaction],
        bookNumber,
        registryNumber,
        arrangement.checkCode,
        'Tôi, TRẦN CÔNG CHÍNH',
      ]) {
        expect(text).toContain(words);
      }
      expect(text).not.toMatch(/DỰ THẢO|undefined|null|[{}%]/);
      expectUnbrokenPages(text, document.pageCount);
      const code = arrangement.checkCode.replaceAll('-', '');
      expect(await qrCodeOn(transaction, document.pageCount)).toBe(
        `${server.publicUrl}/check#${code}`,
      );
      await expectSigned(transaction, TRANSACTIONS[transaction].sides.length);
    },
  );

  test('passes veraPDF as PDF/A-2b once signed', () => expectPdfA(...Transaction.options));
});

test('many parties, assets and long text flow on, and every Vietnamese letter survives', async () => {
  const tones = ['', '\u0300', '\u0301', '\u0303', '\u0309', '\u0323'];
  const lower = [...'aăâeêioôơuưy']
    .flatMap(vowel => tones.map(tone => (vowel + tone).normalize()))
    .concat('đ');
  const letters = [...lower, ...lower.map(letter => letter.toUpperCase())].join(' ');
  const clauses = Array.from(
    { length: 90 },
    (_, n) => `Khoản ${n + 1}: các bên giữ nguyên hiện trạng lối đi chung và rãnh thoát nước.`,
  );
  const capacities = [
    'seller',
    'buyer',
    'witness',
    'buyer',
    'seller',
    'interpreter',
    'buyer',
    'buyer',
    'witness',
    'buyer',
  ];
  const parties = [];
  for (const index of capacities.keys()) {
    parties.push(
      await server.person({
        fullName: `TÔN NỮ NGUYỄN THỊ HUYỀN TRÂN PHƯỢNG ${'ẤẦẨẪẬẮẰẲẴẶ'[index]}N`,
        sex: 'female',
      }),
    );
  }
  const fields = {
    'land.house': 'Nhà ở 3 tầng, diện tích sàn 210 m².',
    ...{
      'land2.serial': 'CĐ 000002',
      'land2.parcel': '2',
      'land2.sheet': '9',
      'land2.areaM2': '1.250,75',
      'land2.address': 'Hà Nội',
    },
    paymentTerms: letters.normalize('NFD'),
    furtherTerms: [...clauses, '@signatures (a) \\ {{fee}} <b> fi fl', 'W'.repeat(300)].join('\n'),
    witnessReason: 'một người bán không đọc được',
    interpreterLanguage: 'tiếng Ê Đê',
  };
  const deed = await caseAt(server, 'checked', { parties, capacities, fields });
  const { office } = deed;
  await save('draft', await pdfOf(deed));
  const offSite = { address: 'Bệnh viện Mẫu', reason: 'đang điều trị nội trú' };
  await office.clerk.call(forwardCase, {
    params: deed.params,
    body: { notaryId: office.notary.id, offSite },
  });
  for (const signer of [...parties, office.notary])
    await signer.call(setPin, { body: { pin: DEMO_PIN } });
  await advanceCase(deed, deed.id, 'forwarded', 'sealed');
  await save('long', await pdfOf(deed));

  const whole = await textOf('long');
  const text = whole.replace(/BẢN MẪU \(SPECIMEN\).*?Trang \d+\/\d+ /g, '');
  expectUnbrokenPages(whole, (await viewOf(deed)).document.pageCount);
  for (const words of [
    letters,
    ...clauses,
    '@signatures (a) \\ {{fee}} <b> fi fl',
    'Thửa đất thứ hai',
  ])
    expect(text).toContain(words);
  expect(text.match(/\bW+\b/g).join('')).toHaveLength(300);
  const testimony = text.slice(text.indexOf('LỜI CHỨNG'));
  for (const words of [
    ...parties.map(party => party.fullName),
    fields.witnessReason,
    fields.interpreterLanguage,
    offSite.reason,
  ]) {
    expect(testimony).toContain(words);
  }
  expect(await textOf('draft')).toContain('DỰ THẢO');
  await expectSigned('long', parties.length);
  await expectPdfA('long', 'draft');
});

test('a book exports whole, and what people typed stays text', async () => {
  const own = await server.office();
  const reason = `=1+1 福 ${'Giấy tờ không hợp lệ. '.repeat(85)}HẾT`;
  const citizen = await server.person();
  for (let count = 0; count < 11; count++) {
    const { params } = await caseAt(server, 'opened', {
      office: own,
      transaction: 'declaration',
      parties: [citizen],
    });
    await own.clerk.call(refuseCase, {
      params,
      body: { reason: count === 3 ? reason : 'Thiếu bản chính' },
    });
  }
  const params = { book: 'requests', year: vietnamYear(server.clock.now()) } as const;
  const first = await own.clerk.call(readBook, { params, query: {} });
  const rest = await own.clerk.call(readBook, { params, query: { cursor: first.nextCursor } });
  expect(rest).toMatchObject({ items: [{ sequence: 2 }, { sequence: 1 }], nextCursor: null });

  await save('book', (await own.clerk.call(exportBookPdf, { params })).bytes);
  const text = await textOf('book');
  expect(text.split(citizen.idNumber)).toHaveLength(23);
  expect(text.match(/lệ\./g)).toHaveLength(85);
  expect(text).toMatch(/=1\+1 \[U\+798F\].*HẾT.*Sổ có 22 mục/);
  await expectPdfA('book');

  const sheet = unzipSync((await own.clerk.call(exportBookSheet, { params })).bytes);
  const part = name => Buffer.from(sheet[name]).toString();
  expect(part('xl/worksheets/sheet1.xml').match(/<row /g)).toHaveLength(24);
  expect(part('xl/worksheets/sheet1.xml')).not.toContain('<f>');
  expect(part('xl/sharedStrings.xml')).toContain(reason);
});
