import { readFile } from 'node:fs/promises';
import { getCase } from '@notary/core/contract/case-view';
import { checkUrl, formatCheckCode } from '@notary/core/proofs/check-code';
import QRCode from 'qrcode';
import { codeOf, pdfOf, sealCorrection } from '../server/integrity/testing/deeds';
import { caseAt, expect, holdUpToCamera, snap, test } from './harness';
import { button } from './locators';

async function sealedDeed(server) {
  const sale = await caseAt(server, 'sealed');
  const view = await sale.office.clerk.call(getCase, { params: sale.params });
  const pdf = await pdfOf(sale);
  return {
    sale,
    view,
    pdf,
    forged: Buffer.concat([pdf, Buffer.from('\n')]),
    code: await codeOf(sale),
  };
}

async function choose(page, buffer: Buffer, name = 'deed.pdf') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /Choose a PDF|Chọn tệp PDF/).click();
  await (await chooser).setFiles({ name, mimeType: 'application/pdf', buffer });
}

function sentBodies(page): string[] {
  const bodies = [];
  page.on('request', request => request.method() === 'POST' && bodies.push(request.postData()));
  return bodies;
}

test('a bank officer checks a deed and its file on the web page', async ({ server, openApp }) => {
  const { sale, view, pdf, forged, code } = await sealedDeed(server);
  const page = await openApp('/verify');
  const sent = sentBodies(page);
  const heading = name => expect(page.getByRole('heading', { name, exact: true })).toBeVisible();

  await page.goto(checkUrl(server.publicUrl, code));
  await heading('Genuine deed');
  for (const fact of [sale.office.name, sale.office.notary.fullName, view.registryNumber]) {
    await expect(page.getByText(fact)).toBeVisible();
  }
  await expect(page.getByText(sale.parties[0].fullName)).toHaveCount(0);
  await snap(page, 'check-page');

  await choose(page, forged, '<b>copy.pdf');
  await heading('This file is not that deed');
  await expect(page.getByText('<b>copy.pdf differs')).toBeVisible();
  await choose(page, pdf);
  await heading('This file is that deed');
  expect(sent).toEqual([JSON.stringify({ code })]);

  await page.getByLabel('Check code').fill(view.registryNumber);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText('A registry number will not do');
  await page.getByLabel('Check code').fill('0'.repeat(26));
  await page.keyboard.press('Enter');
  await heading('Not genuine');

  await sealCorrection(sale);
  await page.goto(`${server.publicUrl}/check`);
  await page.getByRole('button', { name: 'Tiếng Việt' }).click();
  await choose(page, pdf);
  await heading('Tệp này đúng là văn bản đã chứng nhận');
  await expect(page.getByText('đã được sửa đổi, bổ sung theo văn bản số 02/')).toBeVisible();
  await snap(page, 'check-page-corrected');
});

test('a visitor who is signed out scans, types and chooses in the app', async ({
  server,
  openApp,
}) => {
  const { view, pdf, forged, code } = await sealedDeed(server);
  const page = await openApp('/verify');
  const press = name => button(page, name).click();
  const sees = text => expect(page.getByText(text, { exact: true }).last()).toBeVisible();
  await sees('Is this deed genuine?');
  await snap(page, 'verify-tab');

  await press('Scan the QR code');
  await holdUpToCamera(page, await QRCode.toBuffer('a menu', { width: 600 }));
  await sees('This QR code is not that of a deed.');
  await holdUpToCamera(
    page,
    await QRCode.toBuffer(checkUrl(server.publicUrl, code), { width: 600 }),
  );
  await sees('Genuine');
  await sees(view.registryNumber);
  await snap(page, 'verify-result');
  await page.getByRole('tab', { name: 'Security' }).click();
  await sees("In the office's ledger");
  await snap(page, 'verify-security');

  await press('Share');
  const download = page.waitForEvent('download');
  await page.getByText('Share the result').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(formatCheckCode(code));
  await choose(page, pdf);
  await sees('This file is that deed');
  await press('Close');

  await choose(page, forged);
  await sees('This file is not that deed');
  await expect(page.getByText('Genuine', { exact: true })).toHaveCount(0);
  await snap(page, 'verify-other-file');
  await press('Close');
  await choose(page, Buffer.from('%PDF-1.7'));
  await expect(page.getByText('This file holds no check code')).toBeVisible();

  await page.getByLabel('Check code').fill(view.registryNumber);
  await press('Look up');
  await expect(page.getByText('A registry number will not do')).toBeVisible();
  await page.getByLabel('Check code').fill('0'.repeat(26));
  await press('Look up');
  await sees('Not genuine');
  await snap(page, 'verify-unknown');
  await press('Check another');
  await page.getByLabel('Check code').fill(formatCheckCode(code).toLowerCase());
  await press('Look up');
  await sees('Genuine');
});

test("a party checks a deed's receipt offline, and its signatures online", async ({
  server,
  openAs,
}) => {
  const { sale, view } = await sealedDeed(server);
  const page = await openAs(sale.parties[0]);
  const kept = Promise.all([
    page.waitForResponse('**/receipt'),
    page.waitForResponse('**/ledger/key'),
  ]);
  await page.goto(`${server.publicUrl}/app/documents/${view.document.id}`);
  await Promise.all((await kept).map(response => response.finished()));
  const security = page.getByRole('tab', { name: 'Security' });
  await expect(security).toBeVisible();
  await expect(page.getByText(/Page 1 of/)).toBeVisible();

  await page.context().setOffline(true);
  await security.click();
  await expect(page.getByText("In the office's ledger")).toBeVisible();
  await expect(page.getByText('Connect to see its report')).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByText('Every signature is valid')).toBeVisible();
  await expect(page.getByText('Valid', { exact: true })).toHaveCount(5);
  await snap(page, 'document-security');
});
