import { CONSENT_RETURN_URL } from '@zonebook/domain/company';
import { openAuthSessionAsync } from 'expo-web-browser';
import { askForConsent } from '../consent';

const returnedWith = query => ({
  type: 'success',
  url: `${CONSENT_RETURN_URL}?${query}`,
});

function consentAfter(browserResult) {
  openAuthSessionAsync.mockResolvedValue(browserResult);

  return askForConsent({ url: 'https://consent.example', state: 'ours' });
}

test('consent gives the code and the state', async () => {
  expect(await consentAfter(returnedWith('code=4%2F0A&state=ours'))).toEqual({
    code: '4/0A',
    state: 'ours',
  });
});

test.each([
  ['a closed browser', { type: 'cancel' }],
  ['a refusal', returnedWith('error=access_denied&state=ours')],
  ['a reply to another request', returnedWith('code=abc&state=theirs')],
  ['a reply with no code', returnedWith('state=ours')],
])('%s is no consent', async (_what, browserResult) => {
  expect(await consentAfter(browserResult)).toBeNull();
});
