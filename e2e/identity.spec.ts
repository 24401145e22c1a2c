import { SPECIMEN_PEOPLE } from '@notary/core/contract/demo';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { phoneToken } from '../server/accounts/people';
import { users } from '../server/accounts/tables';
import { expect, readSpecimen, snap, test } from './harness';
import { button } from './locators';
import {
  confirmDetails,
  giveConsent,
  photograph,
  photographCard,
  signInByCode,
  takeSelfie,
} from './steps/identity';

async function ekycStatusOf({ ctx }, phone: string) {
  const [user] = await ctx.db
    .select()
    .from(users)
    .where(eq(users.phoneToken, phoneToken(ctx, phone)));
  return user.ekycStatus;
}

test.describe('with real recognition', () => {
  test.use({ realRecognition: true });

  test('acceptance 1: a clear card and a matching selfie lead to an empty Home', async ({
    server,
    openApp,
  }) => {
    const page = await openApp();
    await page.getByLabel('Phone number').fill('+84 912 345 678');
    await snap(page, 'welcome');
    await button(page, 'Send code').click();
    await expect(button(page, /Send a new code in/)).toBeDisabled();
    const [{ text, code }] = server.sms.inbox('0912345678');
    await page.getByLabel('One-time code').fill(code === '000000' ? '000001' : '000000');
    await expect(page.getByText('That code is wrong. Tries left: 4.')).toBeVisible();
    await snap(page, 'code');
    await page.getByLabel('One-time code').fill(text);

    await button(page, 'Continue').click();
    await expect(page.getByText('Tick the box to continue.')).toBeVisible();
    await snap(page, 'consent');
    await giveConsent(page);
    const dark = await sharp(await readSpecimen('seller-id-front'))
      .linear(0.2, 0)
      .toBuffer();
    await photograph(page, 'Front of the ID card', dark);
    await expect(page.getByRole('dialog').getByText(/front is too dark/)).toBeVisible();
    await snap(page, 'card-dark');
    await photographCard(page, 'seller');
    await expect(page.getByRole('dialog').getByText('Selfie', { exact: true })).toBeVisible();
    await expect(button(page, 'Choose from library')).toHaveCount(0);
    await snap(page, 'selfie');
    await takeSelfie(page);

    await expect(page.getByLabel('ID number')).toHaveValue(SPECIMEN_PEOPLE.seller.idNumber, {
      timeout: 60_000,
    });
    await expect(page.getByLabel('Full name')).toHaveValue(SPECIMEN_PEOPLE.seller.fullName);
    await expect(page.getByLabel('Date of birth')).toHaveValue('1978-11-17');
    await snap(page, 'confirm');
    await confirmDetails(page);
    await expect(page.getByText('Identity verified')).toBeVisible();
    await snap(page, 'verified');
    await button(page, 'Continue').click();
    await expect(page.getByText('No requests yet')).toBeVisible();
    expect(await ekycStatusOf(server, '0912345678')).toBe('verified');
  });

  test('acceptance 2: after three mismatches the fourth try waits for tomorrow, or for a notary', async ({
    server,
    openApp,
    openAs,
  }) => {
    const { buyer } = SPECIMEN_PEOPLE;
    server.population.result = 'mismatch';
    const page = await openApp();
    await page.getByTestId('demo-register-buyer').click();
    await button(page, 'Use this code').click();
    await giveConsent(page);
    for (const title of ['Front of the ID card', 'Back of the ID card']) {
      await page.getByRole('dialog').getByText(title, { exact: true }).waitFor();
      await button(page, 'Use a specimen photo').click();
    }
    for (const attempt of [1, 2, 3]) {
      if (attempt > 1) await button(page, 'Try again').click();
      await takeSelfie(page, 'buyer');
      await confirmDetails(page);
      await expect(page.getByText(/The face differs/)).toBeVisible();
    }
    await expect(page.getByText(/retry tomorrow/)).toBeVisible();
    await expect(button(page, 'Try again')).toBeDisabled();
    await snap(page, 'attempts-used');
    await page.reload();
    await expect(page.getByText(/retry tomorrow/)).toBeVisible();
    expect(await ekycStatusOf(server, buyer.phone)).toBe('failed');

    server.population.result = 'match';
    await button(page, /Verify at the counter/).click();
    const code = await page.getByTestId('counter-code').innerText();
    await snap(page, 'counter-code');
    const desk = await openAs((await server.office()).notary, '/counter');
    await desk.getByLabel('Code on their phone').fill(code);
    await desk.getByLabel('ID number').fill(buyer.idNumber);
    await desk.getByLabel('Full name').fill('hồ xuân nghĩa');
    await desk.getByLabel('Date of birth').fill('1976-10-06');
    await desk.getByRole('checkbox').click();
    await snap(desk, 'counter');
    await button(desk, 'Verify this person').click();
    await expect(desk.getByText('Identity verified')).toBeVisible();
    await expect(page.getByText('Identity verified')).toBeVisible();
  });

  test('a new number gets the old account back, after a try with the sides swapped', async ({
    server,
    openApp,
  }) => {
    const { idNumber, fullName } = SPECIMEN_PEOPLE.seller;
    const { id: officeId } = await server.office();
    await server.person({ idNumber, fullName, dateOfBirth: '1978-11-17', role: 'clerk', officeId });
    const page = await openApp();
    await signInByCode(page, server, '0912345678');
    await giveConsent(page);
    await photograph(page, 'Front of the ID card', await readSpecimen('seller-id-back'));
    await photograph(page, 'Back of the ID card', await readSpecimen('seller-id-front'));
    await takeSelfie(page);
    await expect(page.getByText(/The sides are swapped/)).toBeVisible({ timeout: 60_000 });
    await snap(page, 'swapped');
    await button(page, 'Retake the card photos').click();
    await photographCard(page, 'seller');
    await confirmDetails(page);
    await expect(page.getByText('Identity verified')).toBeVisible();
    await button(page, 'Continue').click();
    await expect(page.getByRole('tab', { name: 'Queue' })).toBeVisible();

    await page.goto(`${server.publicUrl}/app/register?card=new`);
    await expect(page.getByText('Update your ID card')).toBeVisible();
    await snap(page, 'renew');
  });
});

test('a refused camera is explained, and only after consent', async ({ server, openApp }) => {
  const page = await openApp();
  await page.evaluate('window.cameraDenied = true');
  await page.getByRole('radio', { name: 'Tiếng Việt' }).click();
  await expect(button(page, 'Gửi mã')).toBeVisible();
  await snap(page, 'welcome-vi');
  await page.getByRole('radio', { name: 'English' }).click();
  await signInByCode(page, server, '0912345678');
  await expect(page.getByText('Your consent')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await giveConsent(page);
  await expect(page.getByRole('dialog').getByText(/settings/)).toBeVisible();
  await snap(page, 'camera-denied');
});

async function openLock(openApp, server, phone) {
  const page = await openApp();
  await signInByCode(page, server, phone);
  await page.waitForURL('**/start');
  await page.goto(`${server.publicUrl}/app/unlock`);
  return page;
}

test('a new device is locked until a known one approves it, and out again when revoked', async ({
  server,
  openApp,
  openAs,
}) => {
  const owner = await server.person();
  const fresh = await openLock(openApp, server, owner.phone);
  const mark = (await fresh.getByText(/and approve \w{4}$/).innerText()).slice(-4);
  await expect(fresh.getByText(owner.fullName)).toHaveCount(0);
  await snap(fresh, 'unlock');

  const known = await openAs(owner, '/devices');
  await expect(known.getByText(`· ${mark}`)).toBeVisible();
  await snap(known, 'devices');
  for (const name of ['Approve', 'Revoke']) {
    await button(known, name).click();
    await known.getByRole('dialog').getByRole('button', { name }).click();
    await expect(known.getByRole('dialog')).toHaveCount(0);
    if (name === 'Approve') await expect(fresh.getByText('Device confirmed')).toBeVisible();
  }
  await fresh.reload();
  await expect(button(fresh, 'Send code')).toBeVisible();
});

test('a selfie unlocks a device, and a stranger gets an account of their own', async ({
  server,
  openApp,
}) => {
  const { phone, fullName } = await server.person();
  const own = await openLock(openApp, server, phone);
  await own.context().setOffline(true);
  await expect(own.getByText('Needs connection').first()).toBeVisible();
  await expect(button(own, 'Take a selfie')).toBeDisabled();
  await own.context().setOffline(false);
  await button(own, 'Take a selfie').click();
  await snap(own, 'consent-sheet');
  await giveConsent(own);
  await takeSelfie(own);
  await expect(own.getByText('Device confirmed')).toBeVisible();

  const stranger = await openLock(openApp, server, phone);
  await button(stranger, /This is not my account/).click();
  await button(stranger, 'Start a new account').click();
  await expect(stranger.getByText('Verify your identity')).toBeVisible();
  await expect(stranger.getByText(fullName)).toHaveCount(0);
  expect(await ekycStatusOf(server, phone)).toBe('unverified');
});
