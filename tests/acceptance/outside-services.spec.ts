import type { AddressInfo } from 'node:net';
import type { Page } from '@playwright/test';
import { SMTPServer } from 'smtp-server';
import { startIdentityProvider } from '../../server/src/testing/identity-provider';
import { runServer } from '../support/run-server';
import { seedAccount } from '../support/seed-account';
import { submitSignIn, TWO_RESULTS } from './support/account';
import { button, field, newStudent, openTab, text, title } from './support/student';
import { test as base, expect } from './support/test';

type Provider = Awaited<ReturnType<typeof startIdentityProvider>>;

/** A server that has mail and Google sign-in set up, each played by a server on loopback. */
const test = base.extend<{ site: { url: string; mails: string[]; provider: Provider } }>({
  site: async ({ context }, use) => {
    const mails: string[] = [];
    const smtp = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      async onData(stream, _session, done) {
        const quotedPrintable = Buffer.concat(await stream.toArray()).toString();
        mails.push(quotedPrintable.replaceAll('=\r\n', '').replaceAll('=3D', '='));
        done();
      },
    });
    await new Promise<void>((resolve) => smtp.listen(0, '127.0.0.1', resolve));
    const provider = await startIdentityProvider();
    const server = await runServer({
      ...provider.env,
      SMTP_URL: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
      MAIL_FROM: 'scores@example.com',
      PUBLIC_URL: 'https://scores.example.com',
    });
    await use({ url: server.url, mails, provider });
    // A server does not stop while the browser holds a connection that it opened ahead of need.
    await context.close();
    await server.stop();
    await provider.stop();
    await new Promise<void>((resolve) => smtp.close(resolve));
  },
});

/** The mock provider hands out only codes, so this plays its consent page, with a token that the mock signs. */
async function consent(page: Page, provider: Provider, changes: Record<string, string> = {}) {
  await page.route(`${provider.issuer}/authorize?*`, async (route) => {
    const asked = Object.fromEntries(new URL(route.request().url()).searchParams);
    expect(asked.response_type).toBe('id_token');
    const { idToken } = await provider.signIn({ aud: asked.client_id, nonce: asked.nonce });
    const answer = new URLSearchParams({ id_token: idToken, state: asked.state ?? '', ...changes });
    await route.fulfill({ contentType: 'text/html', body: `<a href="${asked.redirect_uri}#${answer}">Allow</a>` });
  });
  await button(page, 'Continue with Google').click();
  await page.getByRole('link', { name: 'Allow' }).click();
}

test.describe('mail and platform sign-in', { tag: '@sync' }, () => {
  test('a mailed link sets a new password, once', async ({ page, site, newDevice }) => {
    const student = newStudent();
    await seedAccount(site.url, student, TWO_RESULTS);
    await page.goto(site.url);
    await field(page, 'E-mail').fill(student.email);
    await button(page, 'Forgot your password?').click();
    await button(page, 'Send link').click();
    await expect(text(page, 'a link is on its way')).toBeVisible();
    await expect.poll(() => site.mails.length).toBe(1);

    async function follow(device: Page) {
      await device.goto(site.url + /\/reset-password#\S+/.exec(site.mails[0]!));
      await field(device, 'New password').fill('a newer password');
      await button(device, 'Set password').click();
    }
    await follow(page);
    await expect(text(page, 'November mock').first()).toBeVisible();
    expect(page.url()).not.toContain('token');

    const tablet = await newDevice();
    await follow(tablet);
    await expect(tablet.getByRole('alert')).toContainText('expired or been used');
    await button(tablet, 'Cancel').click();
    await submitSignIn(tablet, { ...student, password: 'a newer password' });
    await expect(text(tablet, 'November mock').first()).toBeVisible();
  });

  test('Google signs a student in, and the account needs no password to delete', async ({ page, site }) => {
    await page.goto(site.url);
    // Apple is set up for iOS only.
    await expect(button(page, /^Continue with/)).toHaveText(['Continue with Google']);
    await consent(page, site.provider);
    await expect(title(page, 'Subject Setup')).toBeVisible();
    expect(page.url()).not.toContain('id_token');

    await button(page, 'Back').click();
    await openTab(page, 'Settings');
    await expect(button(page, 'Change password')).toHaveCount(0);
    await button(page, 'Delete account').click();
    await button(page, 'Delete for good').click();
    await expect(text(page, 'The account was deleted')).toBeVisible();
  });

  test('an answer that this tab did not ask for signs nobody in', async ({ page, site }) => {
    await page.goto(site.url);
    await consent(page, site.provider, { state: 'of another tab' });
    await expect(page.getByRole('alert')).toHaveText("Couldn't finish signing in. Try again.");
  });
});
