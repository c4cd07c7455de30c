import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server on loopback that keeps the parsed messages in memory. */
export async function startTestInbox() {
  const messages = [];
  let isAvailable = true;

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect(session, callback) {
      callback(isAvailable ? null : Object.assign(new Error('service unavailable'), { responseCode: 421 }));
    },
    async onData(stream, session, callback) {
      messages.push(await simpleParser(stream));
      callback();
    },
  });
  const tcpServer = smtpServer.listen(0, '127.0.0.1');
  await once(tcpServer, 'listening');

  function listMessages(email) {
    return messages.filter((message) => message.to.value[0].address === email);
  }

  return {
    url: `smtp://127.0.0.1:${tcpServer.address().port}`,
    listMessages,
    getLatestCode: (email) =>
      listMessages(email)
        .at(-1)
        .text.match(/\b\d{6}\b/)[0],
    setAvailable(value) {
      isAvailable = value;
    },
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
