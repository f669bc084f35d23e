import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startMailSink() {
  const sink = {
    /** As mailparser reads them, with the envelope's `recipients`. Oldest first. */
    messages: [],
    /** Set to make the server turn every connection away. */
    isDown: false,
    sentTo: address =>
      sink.messages.filter(message => message.recipients.includes(address)),
  };

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, accept) =>
      accept(
        sink.isDown
          ? Object.assign(new Error('Try again later'), { responseCode: 421 })
          : null,
      ),
    async onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(recipient => recipient.address);
      sink.messages.push({ ...(await simpleParser(stream)), recipients });
      done();
    },
  });
  // A sender that hangs up mid-message is no fault of the sink's.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(sink, {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    stop: () => new Promise(resolve => smtp.close(resolve)),
  });
}
