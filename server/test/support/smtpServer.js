import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

function createRefusal() {
  return Object.assign(new Error('The test SMTP server refuses this recipient.'), {
    responseCode: 550,
  });
}

/**
 * Starts a real SMTP server on the loopback interface.
 *
 * `messages` holds mailparser's result for each accepted message, plus `recipients`, the envelope's
 * addresses. Set `isRefusing` to refuse every recipient, or add to `refusedAddresses` for some.
 */
export async function startSmtpServer() {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, callback) {
      const isRefused = smtp.isRefusing || smtp.refusedAddresses.includes(address);
      callback(isRefused ? createRefusal() : null);
    },
    onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then((message) => {
        smtp.messages.push({ ...message, recipients });
        callback();
      }, callback);
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const smtp = {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    messages: [],
    isRefusing: false,
    refusedAddresses: [],
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
  return smtp;
}
