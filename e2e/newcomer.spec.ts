import { readFile } from 'node:fs/promises';
import { DEMO_PIN, SPECIMEN_PEOPLE } from '@notary/core/contract/demo';
import { expect, snap, test } from './harness';
import { button, row, shown } from './locators';
import { enterPin } from './steps/signing';

test.use({ realRecognition: true, locale: 'vi-VN', viewport: { width: 360, height: 740 } });

test('a newcomer with one browser and no camera follows the demo to the deed', async ({
  server,
  page,
}) => {
  const { seller, buyer } = SPECIMEN_PEOPLE;
  const office = await server.office();
  const press = async (name: string | RegExp) => {
    await expect(button(page, name)).toBeEnabled({ timeout: 90_000 });
    await snap(page, `newcomer-${Date.now()}`);
    await button(page, name).click();
  };
  const become = ({ fullName }) => press(`Chuyển sang ${fullName}`);
  const register = async ({ fullName }) => {
    await row(page, fullName).click();
    await press('Dùng mã này');
    await page.getByRole('checkbox').click();
    await press('Tiếp tục');
    for (const title of ['Mặt trước thẻ căn cước', 'Mặt sau thẻ căn cước', 'Ảnh khuôn mặt']) {
      await page.getByRole('dialog').getByText(title, { exact: true }).waitFor();
      await press('Dùng ảnh mẫu');
    }
    await press('Xác nhận và gửi');
    await press('Tiếp tục');
  };

  await page.goto(`${server.publicUrl}/app/`);
  await register(seller);
  await press('Tạo yêu cầu');
  await press('Điền sẵn hồ sơ mẫu');
  await expect(shown(page, buyer.idNumber)).toBeVisible();
  await press('Nộp hồ sơ');
  await row(page, 'Đã nộp').click();

  await press('Đăng xuất để đăng ký cho bên kia');
  await register(buyer);
  await row(page, 'mời bạn tham gia').click();
  await press('Chấp nhận');

  await become(office.clerk);
  await press('Tiếp nhận hồ sơ');
  await page.getByRole('combobox', { name: 'Giao dịch' }).selectOption('land_sale');
  await press('Nhận dạng văn bản');
  await expect(button(page, 'Nhận dạng lại')).toBeEnabled({ timeout: 120_000 });
  const unconfirmed = button(page, 'Xác nhận');
  for (let left = await unconfirmed.count(); left > 0; left--) {
    await unconfirmed.first().click();
    await expect(unconfirmed).toHaveCount(left - 1);
  }
  await press('Soạn dự thảo');
  await row(page, 'Kiểm tra rủi ro').click();
  await press('Bắt đầu kiểm tra');
  await expect(button(page, 'Kiểm tra lại')).toBeVisible();
  await press('Trình công chứng viên');
  await press('Chốt văn bản và trình ký');

  await become(office.notary);
  await press('Chứng kiến việc ký');
  for (const name of [seller.fullName, buyer.fullName, 'bản chính', 'người thân thích']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await press('Chụp ảnh buổi ký');
  await press('Dùng ảnh mẫu');
  await expect(button(page, 'Chụp lại')).toBeVisible();
  await press('Bắt đầu ký');

  for (const party of [seller, buyer]) {
    await become(party);
    await press('Đến trang cuối');
    await press('Ký số');
    await expect(page.getByRole('dialog')).toContainText(DEMO_PIN);
    await enterPin(page);
    await enterPin(page);
  }
  await become(office.notary);
  await press('Ký và đóng dấu');
  await enterPin(page);
  await enterPin(page);

  await become(seller);
  await press('Chia sẻ');
  const download = page.waitForEvent('download');
  await shown(page, 'Tải tệp PDF').click();
  const deed = await readFile(await (await download).path(), 'latin1');
  expect(deed.match(/\/SubFilter ?\/ETSI\.CAdES\.detached/g)).toHaveLength(4);
});
