import { once } from 'node:events';
import { createServer } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createMailGateway, RecipientRejectedError } from './mail-gateway.ts';

async function getSendError(server, credentials = '') {
  const listener = server.listen(0, '127.0.0.1');
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));
  await once(listener, 'listening');
  const gateway = createMailGateway({
    smtpUrl: `smtp://${credentials}127.0.0.1:${listener.address().port}`,
    from: 'from@example.org',
  });
  return gateway
    .sendEmail({ to: 'to@example.org', subject: '', text: '', html: '' })
    .catch((error) => error);
}

it.each([
  [550, '5.1.1 No such mailbox', true],
  [550, '5.7.1 Relay access denied', false],
  [501, '5.1.3 Bad recipient address syntax', true],
  [556, '5.1.10 Domain does not accept mail', true],
  [550, '5.1.1 <sender@example.org>: User unknown', true],
  [550, '5.1.0 <from@example.org>: Sender address rejected', false],
  [550, 'relay not permitted', false],
  [450, '4.2.0 Greylisted', false],
])('reports the reply "%i %s" with isRejection=%s', async (responseCode, message, isRejection) => {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: (_address, _session, callback) =>
      callback(Object.assign(new Error(message), { responseCode })),
  });

  const error = await getSendError(server);

  expect(error).toBeInstanceOf(Error);
  expect(error instanceof RecipientRejectedError).toBe(isRejection);
});

it('sends no password to a server without TLS', async () => {
  const onAuth = vi.fn((_auth, _session, callback) => callback(null, { user: 'vialo' }));
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth,
  });

  expect(await getSendError(server, 'vialo:password@')).toMatchObject({ code: 'ETLS' });
  expect(onAuth).not.toHaveBeenCalled();
});

it('reports a dropped connection as an error that can be retried', async () => {
  const error = await getSendError(createServer((socket) => socket.destroy()));

  expect(error).toBeInstanceOf(Error);
  expect(error).not.toBeInstanceOf(RecipientRejectedError);
});
