import AsyncStorage from '@react-native-async-storage/async-storage';
import { addEventListener as watchNetwork } from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { selectionAsync } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { hide as hideSplash } from 'expo-splash-screen';
import { Appearance, Platform } from 'react-native';
import { cache } from './cache';
import { askForConsent } from './consent';
import { DayPicker, TimePicker } from './DateTimePickers';
import { files } from './files';
import { links } from './links';
import { location } from './location';
import PdfView from './PdfView';
import { pickers } from './pickers';
import PinMap from './PinMap';
import { push } from './push';
import { secrets } from './secrets';
import { sharing } from './sharing';
import SignaturePad from './SignaturePad';

/** Everything that the app needs from a phone. */
export const phone = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL.replace(/\/+$/, ''),
  httpAdapter: 'xhr',
  locale: {
    region: getLocales()[0].regionCode ?? undefined,
    timeZone: getCalendars()[0].timeZone ?? 'UTC',
  },
  hasMap: Constants.expoConfig.extra.hasMapsKey[Platform.OS],

  newId: randomUUID,
  tick: selectionAsync,
  hideSplash,
  askForConsent,
  setAppearance: appearance =>
    Appearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance,
    ),

  settings: AsyncStorage,
  connectivity: {
    subscribe: listener =>
      watchNetwork(state => listener(state.isConnected !== false)),
  },
  cache,
  files,
  links,
  location,
  pickers,
  push,
  secrets,
  sharing,

  DayPicker,
  PdfView,
  PinMap,
  SignaturePad,
  TimePicker,
};
