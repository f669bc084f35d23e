import { serve } from '@zonebook/server/server';
import express from 'express';

/** Answers on loopback as Kannel's `sendsms` does, and keeps what it is sent. */
export async function startSmsGateway() {
  const gateway = {
    /** Each is the request's query, with `receivedAt`. Oldest first. */
    messages: [],
    /** Set to make the gateway refuse every message. */
    isDown: false,
    sentTo: number => gateway.messages.filter(message => message.to === number),
  };

  const routes = express().get('/cgi-bin/sendsms', (req, res) => {
    if (gateway.isDown)
      return res.status(503).send('Temporal failure, try again later.');
    if (req.query.password !== 'dev')
      return res.status(403).send('Authorization failed for sendsms');
    if (!req.query.to)
      return res.status(400).send('Missing receiver number, rejected');

    gateway.messages.push({ ...req.query, receivedAt: new Date() });
    res.status(202).send('0: Accepted for delivery');
  });
  const { port, stop } = await serve(routes, { host: '127.0.0.1', port: 0 });

  return Object.assign(gateway, {
    url: `http://127.0.0.1:${port}/cgi-bin/sendsms?username=zonebook&password=dev`,
    stop,
  });
}
