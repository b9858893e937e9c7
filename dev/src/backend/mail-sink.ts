import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export interface MailSink {
  readonly smtpUrl: string;
  /** `email` is in lowercase. Throws when no code has arrived for it. */
  getLatestCode(email: string): string;
  /** Like `getLatestCode`, but waits for the first code. */
  waitForCode(email: string): Promise<string>;
  stop(): Promise<void>;
}

/** Starts an SMTP server on loopback that keeps sign-in codes and delivers nothing. It rejects `.invalid` domains. */
export async function startMailSink(onCode?: (email: string, code: string) => void): Promise<MailSink> {
  const codesByEmail = new Map<string, string>();
  const events = new EventEmitter();

  function recordMail(email: string, mail: string): void {
    const code = /^Subject: (\d+)/m.exec(mail)?.[1];
    if (!code) throw new Error('mail subject has no code');
    codesByEmail.set(email, code);
    events.emit('code');
    onCode?.(email, code);
  }

  function getLatestCode(email: string): string {
    const code = codesByEmail.get(email);
    if (!code) throw new Error(`no code has arrived for ${email}`);
    return code;
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      callback(address.endsWith('.invalid') ? new Error(`${address} has no mail server`) : null);
    },
    onData(stream, { envelope }, callback) {
      text(stream)
        .then((mail) => envelope.rcptTo.forEach(({ address }) => recordMail(address, mail)))
        .then(() => callback(), callback);
    },
  });
  smtpServer.on('error', (error) => console.error('Mail sink connection failed:', error));
  const tcpServer = smtpServer.listen(0, '127.0.0.1');
  await once(tcpServer, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(tcpServer.address() as AddressInfo).port}`,
    getLatestCode,
    async waitForCode(email) {
      while (!codesByEmail.has(email)) await once(events, 'code');
      return getLatestCode(email);
    },
    stop: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
