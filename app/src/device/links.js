import { fullAddress } from '@zonebook/domain/sites';
import { Linking, Platform } from 'react-native';

const open = (url, failure) =>
  Linking.openURL(url).catch(cause => {
    throw new Error(failure, { cause });
  });

export const links = {
  directionsTo(site) {
    const destination = encodeURIComponent(
      site.lat === null ? fullAddress(site) : `${site.lat},${site.lng}`,
    );
    const url =
      Platform.OS === 'ios'
        ? `maps://?daddr=${destination}`
        : `geo:0,0?q=${destination}`;

    return open(url, 'This phone has no maps app.');
  },

  call: number => open(`tel:${number}`, 'This phone cannot make calls.'),

  openSettings: () => Linking.openSettings(),
};
