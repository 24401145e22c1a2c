import { blankPhoto, expect, holdUpToCamera, readSpecimen, snap, test } from './harness';
import { button, shown } from './locators';

test('a visitor picks a language and an appearance, and both outlast a restart', async ({
  openApp,
}) => {
  const page = await openApp('/profile');
  await expect(page.getByText('You are not signed in')).toBeVisible();
  await snap(page, 'profile-guest');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'Tiếng Việt' }).click();

  await page.reload();
  await expect(page.getByRole('radio', { name: 'Tối' })).toBeChecked();
  await expect(page.locator('html')).toHaveAttribute('lang', 'vi');
  await expect(page.locator('html')).toHaveCSS('background-color', 'rgb(0, 0, 0)');
  await snap(page, 'profile-guest-dark');

  await page.getByRole('button', { name: 'Câu hỏi thường gặp' }).click();
  await expect(page.getByRole('heading', { name: 'Tôi có thể ký tại nhà không?' })).toBeVisible();
  await snap(page, 'faq-dark');
});

test('each role gets its own tabs, and staff reach their own requests', async ({
  server,
  openApp,
  openAs,
}) => {
  const { clerk, manager } = await server.office();
  const visitor = await openApp('/queue');
  await visitor.waitForURL('**/sign-in');

  const page = await openAs(manager, '/queue');
  await expect(page.getByRole('tab')).toHaveText([/Statistics/, /Sync/, /Archive/, /Profile/]);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(shown(page, manager.idNumber)).toHaveCount(0);
  await snap(page, 'profile-manager');
  await button(page, /^Show the ID number/).click();
  await expect(shown(page, manager.idNumber)).toBeVisible();
  await button(page, 'My own requests').click();
  await expect(shown(page, 'No requests yet')).toBeVisible();
  await button(page, 'Back').click();

  const otherTab = await page.context().newPage();
  await otherTab.goto(`${server.publicUrl}/app/statistics`);
  await expect(otherTab.getByRole('tab', { name: 'Sync' })).toBeVisible();
  await button(page, 'Sign out').click();
  await otherTab.waitForURL('**/sign-in');
  await otherTab.close();
  await page.getByTestId(`demo-account-${clerk.phone}`).click();
  await expect(page.getByRole('tab')).toHaveText([/Queue/, /Archive/, /Verify/, /Profile/]);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(shown(page, clerk.fullName)).toBeVisible();
  await expect(page.getByText(manager.fullName)).toHaveCount(0);
});

test('the camera explains a refusal, turns away a small photo, and typed work is not lost by going back', async ({
  server,
  openAs,
}) => {
  const page = await openAs(await server.person());
  await button(page, 'New request').click();
  await page.evaluate(() => (window.cameraDenied = true));
  await button(page, 'Add pages').click();
  await expect(shown(page, 'The camera is not allowed')).toBeVisible();
  await expect(button(page, 'Take photo')).toBeDisabled();
  await snap(page, 'camera-denied');

  await page.evaluate(() => (window.cameraDenied = false));
  await button(page, 'Try again').click();
  await holdUpToCamera(page, await blankPhoto(999, 1400));
  await button(page, 'Take photo').click();
  await expect(shown(page, 'Photo too small, retake')).toBeVisible();
  await holdUpToCamera(page, await readSpecimen('land-certificate'));
  await snap(page, 'camera-page');

  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from library').click();
  const pictures = [await blankPhoto(), Buffer.from('not a picture'), await blankPhoto(3000, 4000)];
  await (
    await chooser
  ).setFiles(
    pictures.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
  await expect(shown(page, '2 photos')).toBeVisible();
  await button(page, 'Done').click();

  await button(page, 'Back').click();
  await expect(page.getByRole('dialog')).toContainText('Discard your changes?');
  await snap(page, 'leave');
  await button(page, 'Discard').click();
  await expect(shown(page, 'No requests yet')).toBeVisible();
});
