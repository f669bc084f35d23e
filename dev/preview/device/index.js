import AsyncStorage from '@react-native-async-storage/async-storage';
import { clear, createStore, del, get, set } from 'idb-keyval';
import { createRecordingPush } from '../../standIns/push';
import { DayPicker, TimePicker } from './DateTimePickers';
import { files } from './files';
import { location } from './location';
import PdfView from './PdfView';
import { pickers } from './pickers';
import PinMap from './PinMap';
import SignaturePad from './SignaturePad';

const apiUrl =
  localStorage.getItem('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL;
const replies = createStore('zonebook-cache', 'replies');

/** What the app has asked of the phone, for journeys and for the browser's console. */
window.phone = { push: createRecordingPush(), opened: [] };

async function open(what) {
  window.phone.opened.push(what);
  window.alert(`A phone would now open: ${what}`);
}

async function saveAs(path, { fileName }) {
  Object.assign(document.createElement('a'), {
    href: files.uriOf(path),
    download: fileName,
  }).click();
}

/** A browser's stand-ins for the parts of a phone. */
export const browser = {
  apiUrl,
  httpAdapter: 'xhr',
  locale: {
    region: navigator.language.match(/-([A-Z]{2})/)?.[1],
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  },
  hasMap: true,

  newId: () => crypto.randomUUID(),
  tick() {},
  hideSplash() {},
  setAppearance() {},
  askForConsent: async ({ url }) =>
    (await fetch(`${apiUrl}/dev/consent${new URL(url).search}`)).json(),

  settings: AsyncStorage,
  connectivity: {
    subscribe(listener) {
      const report = () => listener(navigator.onLine);

      window.addEventListener('online', report);
      window.addEventListener('offline', report);
      report();
    },
  },
  cache: {
    get: key => get(key, replies),
    set: (key, value) => set(key, value, replies),
    remove: key => del(key, replies),
    clear: () => clear(replies),
  },
  files,
  links: {
    directionsTo: site => open(`directions to ${site.address}`),
    call: number => open(`a call to ${number}`),
    openSettings: () => open('Settings'),
  },
  location,
  pickers,
  push: window.phone.push,
  secrets: {
    readToken: () => AsyncStorage.getItem('token'),
    saveToken: token => AsyncStorage.setItem('token', token),
    forgetToken: () => AsyncStorage.removeItem('token'),
  },
  sharing: {
    share: saveAs,
    openElsewhere: saveAs,
    shareText: text => open(`sharing of ${text}`),
    forgetCopies() {},
  },

  DayPicker,
  PdfView,
  PinMap,
  SignaturePad,
  TimePicker,
};
