import { SendError } from './sendError.js';

const TIMEOUT_MS = 20_000;
const GSM_ALPHABET =
  /^[A-Za-z0-9 \n\r@£$¥èéùìòÇØøÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ!"#¤%&'()*+,\-./:;<=>?¡ÄÖÑÜ§¿äöñüà]*$/;

/** Sends through a Kannel-compatible `sendsms` address. */
export function createSmsSender({ smsGatewayUrl }) {
  return {
    async send({ to, text }) {
      if (!smsGatewayUrl) {
        throw new SendError('No SMS gateway is set up on the server.', {
          isFinal: true,
        });
      }

      const url = new URL(smsGatewayUrl);
      url.searchParams.set('to', to);
      url.searchParams.set('text', text);
      url.searchParams.set('charset', 'UTF-8');
      if (!GSM_ALPHABET.test(text)) url.searchParams.set('coding', '2');

      const response = await fetch(url, {
        signal: AbortSignal.timeout(TIMEOUT_MS),
      }).catch(cause => {
        throw new SendError('The SMS gateway could not be reached.', { cause });
      });
      await response.body?.cancel();

      if (!response.ok) {
        throw new SendError(
          `The SMS gateway refused the message (error ${response.status}).`,
        );
      }
    },
  };
}
