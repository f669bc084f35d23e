import nodemailer from 'nodemailer';
import addressparser from 'nodemailer/lib/addressparser';
import { SendError } from './sendError.js';

const TIMEOUT_MS = 20_000;

const REASONS = {
  EENVELOPE: 'The mail server refused this e-mail address.',
  EMESSAGE: 'The mail server refused the message.',
  EAUTH: 'The mail server refused Zonebook’s sign-in.',
};

export function createMailer({ smtpUrl, mailFrom }) {
  const [sender] = addressparser(mailFrom);
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });

  return {
    async send({ senderName = sender.name, ...message }) {
      try {
        await transport.sendMail({
          ...message,
          from: { name: senderName, address: sender.address },
        });
      } catch (cause) {
        throw new SendError(
          REASONS[cause.code] ?? 'The mail server could not be reached.',
          { cause },
        );
      }
    },
  };
}
