import { createTransport } from 'nodemailer';
import type { Logger } from 'pino';
import type { Settings } from '../settings';
import type { AccountContext } from './context';
import { createResetLink } from './password-reset';
import { takeResetMail } from './throttle';

const MAILS = {
  ja: (link: string) => ({
    subject: 'パスワードの再設定',
    text: [
      '次のリンクを開いて、新しいパスワードを設定してください。リンクは1時間以内に1回だけ使えます。',
      link,
      'このメールに心当たりがない場合は、何もする必要はありません。パスワードは変更されません。',
    ].join('\n\n'),
  }),
  en: (link: string) => ({
    subject: 'Reset your password',
    text: [
      'Open this link to choose a new password. It works once, within an hour.',
      link,
      'If you did not ask for this, you need not do anything. Your password stays as it is.',
    ].join('\n\n'),
  }),
};

export interface ResetMailer {
  /** Returns before the address is even looked up, so that the answer's timing tells nothing. */
  request(email: string, language?: keyof typeof MAILS): void;
  /** Waits for the mails under way. */
  close(): Promise<void>;
}

/** Null when no mail server is set up. */
export function createResetMailer(context: AccountContext, settings: Settings, log: Logger): ResetMailer | null {
  const { SMTP_URL: url, MAIL_FROM: from, PUBLIC_URL: publicUrl } = settings;
  if (!url || !publicUrl) return null;
  const transport = createTransport({ url, connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 20_000 });
  const underWay = new Set<Promise<unknown>>();

  async function send(email: string, language: keyof typeof MAILS, origin: string): Promise<void> {
    await new Promise(setImmediate);
    if (!(await takeResetMail(context, email))) return;
    const link = await createResetLink(context.query, email, origin, context.clock());
    if (link) await transport.sendMail({ from, to: { name: '', address: email }, ...MAILS[language](link) });
  }

  return {
    request(email, language = 'ja') {
      const sending = send(email, language, publicUrl)
        .catch((err) => log.error({ err }, 'reset mail not sent'))
        .finally(() => underWay.delete(sending));
      underWay.add(sending);
    },
    async close() {
      await Promise.all(underWay);
      transport.close();
    },
  };
}
