import { once } from 'node:events';
import { createServer } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';
import { createMailGateway, RecipientRejectedError } from './mail-gateway.ts';

async function getSendError(server) {
  const listener = server.listen(0, '127.0.0.1');
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));
  await once(listener, 'listening');
  const gateway = createMailGateway({
    smtpUrl: `smtp://127.0.0.1:${listener.address().port}`,
    from: 'from@example.org',
  });
  return gateway
    .sendEmail({ to: 'to@example.org', subject: '', text: '', html: '' })
    .catch((error) => error);
}

it.each([
  [550, '5.1.1 No such mailbox', true],
  [550, '5.7.1 Relay access denied', false],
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

it('reports a dropped connection as an error that can be retried', async () => {
  const error = await getSendError(createServer((socket) => socket.destroy()));

  expect(error).toBeInstanceOf(Error);
  expect(error).not.toBeInstanceOf(RecipientRejectedError);
});
