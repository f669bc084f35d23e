import { Linking, Platform } from 'react-native';
import { links } from '../links';

const MAPS = Platform.select({ ios: 'maps://?daddr=', android: 'geo:0,0?q=' });
const SITE = {
  address: '18 Harbour Road',
  city: 'Bristol',
  lat: null,
  lng: null,
};

beforeEach(() => Linking.openURL.mockResolvedValue(true));

test('directions lead to the pin, even one on the equator', async () => {
  await links.directionsTo({ ...SITE, lat: 0, lng: -2.6 });

  expect(Linking.openURL).toHaveBeenCalledWith(`${MAPS}0%2C-2.6`);
});

test('with no pin, directions lead to the address', async () => {
  await links.directionsTo(SITE);

  expect(Linking.openURL).toHaveBeenCalledWith(
    `${MAPS}18%20Harbour%20Road%2C%20Bristol`,
  );
});

test('a phone that cannot call says so', async () => {
  Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));

  await expect(links.call('+447700900901')).rejects.toThrow(
    'This phone cannot make calls.',
  );
});
