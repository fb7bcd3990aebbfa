import { EventEmitter, once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import getPort from 'get-port';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { startInbox, type CaughtMessage } from './inbox.ts';

const CODE_TIMEOUT_MS = 60_000;

export interface MailCatcherOptions {
  smtpPort?: number;
  inboxPort?: number;
  onMessage?(message: CaughtMessage): void;
}

export interface MailCatcher {
  smtpUrl: string;
  /** An HTML page. `GET <inboxUrl>/messages?to=` returns the same messages as JSON. */
  inboxUrl: string;
  /** Newest first. */
  messages: CaughtMessage[];
  /** Resolves with the newest code mailed to `email` that no earlier call has returned. */
  waitForCode(email: string): Promise<string>;
  close(): Promise<void>;
}

async function parseMessage(source: Buffer): Promise<CaughtMessage> {
  const { to, subject = '', text = '', html = '' } = await PostalMime.parse(source);
  return {
    to: to?.[0]?.address ?? '',
    subject,
    text,
    html,
    code: /\b\d{6}\b/.exec(text)?.[0] ?? null,
    receivedAt: new Date().toISOString(),
  };
}

/** Starts an SMTP server on loopback that keeps every message and delivers none. */
export async function startMailCatcher(options: MailCatcherOptions = {}): Promise<MailCatcher> {
  const messages: CaughtMessage[] = [];
  const unreadCodes = new Map<string, string>();
  const arrivals = new EventEmitter().setMaxListeners(0);

  function storeMessage(message: CaughtMessage): void {
    messages.unshift(message);
    if (message.code) unreadCodes.set(message.to, message.code);
    arrivals.emit(message.to);
    options.onMessage?.(message);
  }

  async function waitForCode(email: string): Promise<string> {
    const code = unreadCodes.get(email);
    if (code) {
      unreadCodes.delete(email);
      return code;
    }
    await once(arrivals, email, { signal: AbortSignal.timeout(CODE_TIMEOUT_MS) });
    return waitForCode(email);
  }

  const smtpServer = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    closeTimeout: 1000,
    onData(stream, _session, callback) {
      buffer(stream)
        .then(parseMessage)
        .then(storeMessage)
        .then(() => callback(), callback);
    },
  });
  const smtpPort = options.smtpPort ?? (await getPort());
  await once(smtpServer.listen(smtpPort, '127.0.0.1'), 'listening');
  smtpServer.on('error', (error) => console.warn(`SMTP connection failed: ${error.message}`));
  const inbox = await startInbox(messages, options.inboxPort);

  return {
    smtpUrl: `smtp://127.0.0.1:${smtpPort}`,
    inboxUrl: inbox.listeningOrigin,
    messages,
    waitForCode,
    async close() {
      await inbox.close();
      await new Promise<void>((resolve) => smtpServer.close(() => resolve()));
    },
  };
}
