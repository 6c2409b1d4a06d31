import { appendFileSync, cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { WEB_DIST } from '../../scripts/build/paths';
import { runServer } from '../support/run-server';
import { studentYear } from '../support/student-year';
import { button, field, openTab, readyForOffline, signInWith, text, title } from './support/student';
import { expect, test } from './support/test';

const year = studentYear({ seed: 1, today: '2027-01-06' });

test.describe('the web app', { tag: '@core' }, () => {
  test('has an address for each screen, and Back retraces them, offline too', async ({ page, context, server }) => {
    await signInWith(page, server.url, year);
    await openTab(page, 'Results');
    await button(page, /^第3回 全統記述模試/).click();
    await expect(page).toHaveURL(/\/results\/view\/[\w-]+$/);
    const address = page.url();
    await page.goBack();
    await expect(title(page, 'Results')).toBeVisible();
    await page.goBack();
    await expect(title(page, 'Home')).toBeVisible();

    await readyForOffline(page);
    await context.setOffline(true);
    await page.goto(address);
    await expect(title(page, '第3回 全統記述模試')).toBeVisible();
    await button(page, 'Back').click();
    await expect(title(page, 'Home')).toBeVisible();
    await page.goto('/results/view/nothing');
    await expect(text(page, 'Not found.')).toBeVisible();
    await page.goto('/no/such/screen');
    await expect(title(page, 'Home')).toBeVisible();
  });

  test('can be installed, and asks for lasting storage', async ({ page, context, server }) => {
    await page.addInitScript(() => {
      navigator.storage.persist = async () => Boolean(sessionStorage.setItem('asked', 'yes'));
    });
    await signInWith(page, server.url, year);
    expect(await page.evaluate(() => sessionStorage.getItem('asked'))).toBe('yes');
    const { errors, data } = await (await context.newCDPSession(page)).send('Page.getAppManifest');
    expect(errors).toEqual([]);
    const { display, icons } = JSON.parse(data!);
    expect(display).toBe('standalone');
    for (const { src } of icons) expect((await page.request.get(src)).headers()['content-type']).toBe('image/png');
  });

  test('a second tab waits, and can take over with what was being typed', async ({ page, context, server }) => {
    await signInWith(page, server.url, year);
    await button(page, 'Add result').click();
    await field(page, 'Exam name').fill('Typed in the first tab');

    const second = await context.newPage();
    await second.goto('/results/edit');
    await expect(text(second, 'The app is open in another tab.')).toBeVisible();
    await button(second, 'Use it in this tab').click();
    await expect(field(second, 'Exam name')).toHaveValue('Typed in the first tab');
    await expect(text(page, 'The app is open in another tab.')).toBeVisible();
    await second.close();
    await expect(field(page, 'Exam name')).toHaveValue('Typed in the first tab');
  });

  test('says so when the browser denies storage', async ({ page }) => {
    await page.addInitScript(() => {
      navigator.storage.getDirectory = () => Promise.reject(new DOMException('Denied', 'SecurityError'));
    });
    await page.goto('/');
    await expect(text(page, 'This browser does not let the app store data.')).toBeVisible();
  });

  test('takes an update only when the student accepts it, and keeps the form', async ({ newDevice }) => {
    const site = mkdtempSync(join(tmpdir(), 'grade-site-'));
    cpSync(WEB_DIST, site, { recursive: true, filter: (file) => !/sw\.js\.(br|gz)$/.test(file) });
    const server = await runServer({ WEB_DIR: site });
    try {
      const page = await newDevice({ baseURL: server.url });
      await signInWith(page, server.url, year);
      await readyForOffline(page);
      await button(page, 'Add result').click();
      await field(page, 'Exam name').fill('Typed before the update');

      appendFileSync(join(site, 'sw.js'), '\n// the next version');
      await page.reload();
      await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
      await expect(text(page, 'A new version is ready.')).toBeVisible();
      await Promise.all([page.waitForEvent('load'), button(page, 'Update').click()]);
      await expect(field(page, 'Exam name')).toHaveValue('Typed before the update');
      expect(await page.evaluate(async () => (await navigator.serviceWorker.ready).waiting)).toBeNull();
      await page.close();
    } finally {
      await server.stop();
      rmSync(site, { recursive: true });
    }
  });
});
