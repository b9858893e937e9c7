import { createTransport, type NodemailerError } from 'nodemailer';
import type { ServerConfig } from '../config.ts';
import { HttpError } from '../http/http-error.ts';
import type { Logger } from '../logger.ts';
import { CODE_LIFETIME_MINUTES } from './sign-in-codes.ts';

const SMTP_TIMEOUT_MS = 10_000;

export interface Mailer {
  sendCode(email: string, code: string): Promise<void>;
  close(): void;
}

function getMailText(code: string): string {
  return [
    `Your Crosslane sign-in code is ${code}`,
    `Enter it in the app within ${CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone.`,
    "If you didn't ask for this code, you can ignore this message.",
  ].join('\n\n');
}

export function createMailer({ smtpUrl, mailFrom }: ServerConfig, logger: Logger): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  /** The error's message is not logged, because an SMTP reply may quote the recipient. */
  function throwMailError({ code, command, responseCode = 0 }: NodemailerError): never {
    logger.warn({ errorCode: code, command, responseCode }, 'mail delivery failed');
    if (command === 'RCPT TO' && responseCode >= 500) throw new HttpError('invalid_input', 'email was rejected');
    throw new HttpError('mail_failed', 'mail server did not accept the message');
  }

  return {
    async sendCode(email, code) {
      const subject = `${code} is your Crosslane sign-in code`;
      const mail = { from: mailFrom, to: { name: '', address: email }, subject, text: getMailText(code) };
      await transport.sendMail(mail).catch(throwMailError);
    },
    close: () => transport.close(),
  };
}
