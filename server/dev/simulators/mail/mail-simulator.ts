import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { z } from 'zod';
import type { Simulator, SimulatorSetup } from '../simulator.ts';
import { registerInboxRoutes } from './inbox-routes.ts';
import { toReceivedEmail, type ReceivedEmail } from './received-email.ts';

const MAX_MESSAGE_COUNT = 200;

export interface MailSimulator extends Simulator {
  /** Lists the inbox from the newest email to the oldest. */
  listMessages(to?: string): ReceivedEmail[];
}

export async function createMailSimulator(setup: SimulatorSetup): Promise<MailSimulator> {
  const inbox: ReceivedEmail[] = [];

  async function receiveEmail(to: string, mail: ParsedMail): Promise<void> {
    const fault = setup.faults.take('mail', to);
    if (fault?.mode === 'delay' || fault?.mode === 'drop')
      await sleep(fault.delayMs, null, { ref: false });
    if (fault?.mode === 'fail' || fault?.mode === 'drop')
      throw createSmtpError(451, '4.3.0 Try again later');
    const email = toReceivedEmail(mail, {
      id: (inbox[0]?.id ?? 0) + 1,
      to,
      receivedAt: setup.clock.now(),
    });
    inbox.unshift(email);
    inbox.splice(MAX_MESSAGE_COUNT);
    if (email.code) setup.print(`Sign-in code for ${to}: ${email.code}`);
    if (fault?.mode === 'delay_response') await sleep(fault.delayMs, null, { ref: false });
  }

  function listMessages(to?: string): ReceivedEmail[] {
    return inbox.filter((email) => to === undefined || email.to === to);
  }

  const server = createSmtpServer(setup, receiveEmail);
  await once(server.listen(setup.smtpPort, '127.0.0.1'), 'listening');
  const { port } = z.object({ port: z.number() }).parse(server.server.address());
  return {
    name: 'mail',
    environment: { SMTP_URL: `smtp://127.0.0.1:${port}` },
    listMessages,
    registerConsoleRoutes: (app) => registerInboxRoutes(app, listMessages),
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}

function createSmtpServer(
  setup: SimulatorSetup,
  receiveEmail: (to: string, mail: ParsedMail) => Promise<void>,
): SMTPServer {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, callback) {
      const isRefused =
        setup.faults.get('mail')?.mode === 'refuse' && setup.faults.take('mail', address);
      callback(isRefused ? createSmtpError(550, '5.1.1 No such mailbox') : null);
    },
    onData(stream, { envelope }, callback) {
      const to = envelope.rcptTo.map(({ address }) => address).join(', ');
      simpleParser(stream)
        .then((mail) => receiveEmail(to, mail))
        .then(() => callback(), callback);
    },
  });
  // A client that disconnects in mid-message emits 'error', which ends the process if unhandled.
  return server.on('error', (error) => setup.print(`SMTP simulator: ${error.message}`));
}

function createSmtpError(responseCode: number, message: string): Error {
  return Object.assign(new Error(message), { responseCode });
}
