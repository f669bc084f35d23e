import escape from 'escape-html';
import { Router } from 'express';

const withLinks = text =>
  escape(text).replace(/http:\S+/g, '<a href="$&">$&</a>');

const entry = ({ at, to, heading, text }) => `<article>
  <small>${at.toLocaleString('en-GB')} · to ${escape(to)}</small>
  <h2>${heading}</h2>
  <p>${withLinks(text)}</p>
</article>`;

/** A page of the mail and SMS that the stand-ins have been sent. */
export function inboxRoutes({ mail, sms }) {
  const router = Router();

  router.get('/dev/inbox', (_req, res) => {
    const messages = [
      ...mail.messages.map(({ date, recipients, subject, text }, index) => ({
        at: date,
        to: recipients.join(),
        heading: `<a href="/dev/inbox/${index}">${escape(subject)}</a>`,
        text,
      })),
      ...sms.messages.map(({ receivedAt, to, text }) => ({
        at: receivedAt,
        to,
        heading: 'SMS',
        text,
      })),
    ];
    const newestFirst = messages.sort((a, b) => a.at - b.at).reverse();

    res.send(`<!doctype html><meta charset="utf-8"><title>Mail and SMS</title>
      <style>
        body { max-width: 640px; margin: auto; padding: 16px; font: 15px/1.5 system-ui; background: #F5F3EE; }
        article { margin: 12px 0; padding: 14px; border-radius: 12px; background: white; overflow-wrap: anywhere; }
        h2, p { margin: 4px 0; font-size: 15px; white-space: pre-line; }
      </style>
      <h1>Mail and SMS</h1>${newestFirst.map(entry).join('') || 'Nothing has been sent since the server started.'}`);
  });

  router.get('/dev/inbox/:index', (req, res) => {
    res.send(mail.messages[req.params.index]?.html);
  });

  return router;
}
