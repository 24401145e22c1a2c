import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { demoCapability } from '../server/demo/demo-routes';
import { MovableClock } from '../server/platform/clock';
import { webAppCapability } from '../server/platform/http/web-app';
import { LocalAuthority } from '../server/providers/local-authority';
import { LocalPopulation } from '../server/providers/local-population';
import { LocalSms } from '../server/providers/local-sms';
import { freePort } from '../server/platform/http/free-port';
import { startLocalServer, type TestServer } from '../server/testing/local-server';
import { program } from '../server/testing/programs';
import { installFakeCamera } from './fake-camera';

export { expect };
export { readSpecimen } from '../server/demo/specimens';
export { blankPhoto, caseAt } from '../server/testing/cases';
export { holdUpToCamera } from './fake-camera';

const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, locale: 'en-US' };

interface Fixtures {
  /** Reads pages with the real models. Otherwise every page gives the fixed fields. */
  realRecognition: boolean;
  /** A demo server of the test's own, with no seed. Sync waits for `background.runDue()`. */
  server: TestServer;
  /** The app in a browser of its own, signed out. */
  openApp(path?: string, options?: BrowserContextOptions): Promise<Page>;
  /** The app in a browser of its own, signed in from the demo's account list. */
  openAs(person, path?: string, options?: BrowserContextOptions): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  launchOptions: [
    {
      executablePath: program('chromium'),
      args: ['--disable-gpu', '--disable-quic', '--disable-background-networking'],
    },
    { scope: 'worker' },
  ],
  realRecognition: [false, { option: true }],

  async server({ realRecognition }, use, testInfo) {
    const port = await freePort();
    const clock = new MovableClock();
    const providers = {
      sms: new LocalSms(),
      population: new LocalPopulation(),
      authority: new LocalAuthority(),
    };
    const advanceClock = milliseconds => (clock.advance(milliseconds), server.background.runDue());
    const engine = realRecognition && (await import('../server/recognition/engine/pool'));
    const server = await startLocalServer({
      ...providers,
      ...(engine && { recognizer: engine.createRecognizer() }),
      clock,
      publicUrl: `http://127.0.0.1:${port}`,
      extraCapabilities: [demoCapability({ ...providers, advanceClock }), webAppCapability],
    });
    await server.app.listen({ host: '127.0.0.1', port });
    server.background.start(/sync|deed/);
    await use(server);
    if (testInfo.status !== 'passed') server.faults.forEach(fault => console.error(fault));
    server.app.server.closeAllConnections();
    await server.close();
  },

  async openApp({ browser, server }, use) {
    const contexts = [];
    const troubles = [];
    await use(async (path = '/', options = {}) => {
      const baseURL = server.publicUrl;
      const context = await browser.newContext({ ...PHONE, permissions: ['camera'], ...options });
      contexts.push(context);
      await context.addInitScript(installFakeCamera);
      context.on('weberror', event => troubles.push(event.error().stack));
      context.on('request', request => {
        const url = request.url();
        if (/^http/.test(url) && !url.startsWith(baseURL)) troubles.push(`The app called ${url}`);
      });
      const page = await context.newPage();
      await page.goto(`${baseURL}/app${path}`);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(troubles).toEqual([]);
  },

  async openAs({ openApp, server }, use) {
    await use(async ({ phone }, path, options) => {
      const page = await openApp('/sign-in', options);
      const signedIn = page.waitForResponse('**/demo/sign-in');
      await page.getByTestId(`demo-account-${phone}`).click();
      await signedIn;
      await page.waitForURL(url => !url.pathname.endsWith('/sign-in'));
      if (path) await page.goto(`${server.publicUrl}/app${path}`);
      return page;
    });
  },
});

/** Saves a screenshot when SCREENSHOTS names a folder. */
export async function snap(page: Page, name: string) {
  const folder = process.env.SCREENSHOTS;
  if (!folder) return;
  await page.waitForTimeout(600);
  await page.screenshot({ path: `${folder}/${name}.png` });
}
