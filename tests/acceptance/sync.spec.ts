import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { syncNow, TWO_RESULTS } from './support/account';
import { addResult, deleteResult } from './support/results';
import { button, field, openTab, signIn, signInWith, text, title } from './support/student';
import { expect, test } from './support/test';

const resultRow = (page: Page, name: string) => page.getByRole('button', { name });

async function openResult(page: Page, name: string) {
  await openTab(page, 'Results');
  await resultRow(page, name).click();
  await expect(title(page, name)).toBeVisible();
}

async function editMath(page: Page, raw: string) {
  await openResult(page, 'November mock');
  await button(page, 'Edit').click();
  await field(page, 'Math').fill(raw);
  await button(page, 'Save').click();
  await expect(title(page, 'November mock')).toBeVisible();
  await button(page, 'Back').click();
}

async function addResultOffline(page: Page) {
  await page.context().setOffline(true);
  await addResult(page, { name: 'On the train', scores: { English: 61, Math: 62 } });
  await button(page, 'Back').click();
  await openTab(page, 'Settings');
}

test.describe('sync', { tag: '@sync' }, () => {
  test('Acceptance 6: a result added offline is saved, and Settings shows 1 change waiting', async ({
    page,
    server,
  }) => {
    await signInWith(page, server.url, TWO_RESULTS);
    await addResultOffline(page);
    await expect(text(page, 'Offline — 1 change waiting')).toBeVisible();
    await openResult(page, 'On the train');
  });

  test('Acceptance 7: the waiting change reaches a second device', async ({ page, server, newDevice }) => {
    const student = await signInWith(page, server.url, TWO_RESULTS);
    await addResultOffline(page);
    await page.context().setOffline(false);
    await expect(text(page, 'Everything is synced')).toBeVisible();

    const tablet = await newDevice();
    await signIn(tablet, student);
    await openResult(tablet, 'On the train');
    await expect(text(tablet, '123.0').first()).toBeVisible();
  });

  test('Acceptance 11: a deleted result leaves lists, graphs and tables on both devices', async ({
    page,
    server,
    newDevice,
  }) => {
    const student = await signInWith(page, server.url, TWO_RESULTS);
    const tablet = await newDevice();
    await signIn(tablet, student);
    await openTab(tablet, 'Universities');
    await expect(text(tablet, '170.0').first()).toBeVisible();

    await openResult(page, 'November mock');
    await deleteResult(page);
    await button(page, 'Dismiss').click();

    // The tablet is left alone: it has to notice by itself.
    await expect(text(tablet, '170.0')).toHaveCount(0, { timeout: 30_000 });
    for (const device of [page, tablet]) {
      await openTab(device, 'Universities');
      await expect(text(device, '150.0').first()).toBeVisible();
      for (const tab of ['Results', 'Analysis', 'Home']) {
        await openTab(device, tab);
        await expect(text(device, 'June mock').first()).toBeVisible();
        await expect(text(device, 'November mock')).toHaveCount(0);
        await expect(device.getByLabel('November mock').filter({ visible: true })).toHaveCount(0);
      }
    }
  });

  test('a pull leaves an open form alone, and both edits survive', async ({ page, server, newDevice }) => {
    const student = await signInWith(page, server.url, TWO_RESULTS);
    await openResult(page, 'November mock');
    await button(page, 'Edit').click();
    await field(page, 'English').fill('95');

    const tablet = await newDevice();
    await signIn(tablet, student);
    const pulled = page.waitForResponse(
      async (response) => response.url().includes('/sync/pull') && (await response.text()).includes('"raw":33'),
    );
    await editMath(tablet, '33');
    await pulled;
    await page.waitForResponse(/sync\/pull/);

    await expect(field(page, 'English')).toHaveValue('95');
    await expect(field(page, 'English')).toBeFocused();
    await button(page, 'Save').click();
    await expect(text(page, '128.0').first()).toBeVisible();
  });

  test('a result deleted on one device is restored on another, with its scores', async ({
    page,
    server,
    newDevice,
  }) => {
    const student = await signInWith(page, server.url, TWO_RESULTS);
    await openResult(page, 'November mock');
    await deleteResult(page);
    await syncNow(page);

    const tablet = await newDevice();
    await signIn(tablet, student);
    await openTab(tablet, 'Settings');
    await button(tablet, 'Recently deleted').click();
    await button(tablet, 'Restore November mock').click();
    await expect(text(tablet, 'Nothing has been deleted lately.')).toBeVisible();
    await button(tablet, 'Back').click();
    await syncNow(tablet);

    await syncNow(page);
    await openResult(page, 'November mock');
    await expect(text(page, '170.0').first()).toBeVisible();
  });

  test('an edit that lost to a later one can be restored', async ({ page, server, newDevice }) => {
    const student = await signInWith(page, server.url, TWO_RESULTS);
    const tablet = await newDevice();
    await signIn(tablet, student);
    await page.context().setOffline(true);
    await editMath(page, '41');
    await editMath(tablet, '42');
    await syncNow(tablet);

    await page.context().setOffline(false);
    await openTab(page, 'Settings');
    await button(page, 'Review them').click();
    await expect(text(page, 'Raw score: 41 (now 42)')).toBeVisible();
    await button(page, 'Restore November mock Math').click();
    await button(page, 'Back').click();
    await syncNow(page);
    await expect(button(page, 'Review them')).toHaveCount(0);

    await syncNow(tablet);
    await openResult(tablet, 'November mock');
    await expect(text(tablet, '131.0').first()).toBeVisible();
  });

  test.describe('with a server that refuses a record', () => {
    test.use({ serviceWorkers: 'block' });

    test('Settings gives the reason, and Sync now tries again', async ({ page, server }) => {
      await signInWith(page, server.url, TWO_RESULTS);
      await page.route('**/sync/push', (route) => {
        const { records } = route.request().postDataJSON();
        const damaged = records.map((record: object) => ({ ...record, data: { resultId: randomUUID() } }));
        return route.continue({ postData: { records: damaged } });
      });
      await editMath(page, '41');
      await openTab(page, 'Settings');
      await expect(text(page, 'Rejected records (1)')).toBeVisible();
      await expect(text(page, 'November mock Math')).toBeVisible();
      await expect(text(page, 'subjectId: invalid_type')).toBeVisible();

      await page.unrouteAll();
      await syncNow(page);
      await expect(text(page, 'Rejected records')).toHaveCount(0);
    });
  });
});
