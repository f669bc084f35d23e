import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SIGNATURE_PREFIX } from '@zonebook/domain/reports';
import { File, Paths } from 'expo-file-system';
import { createHash, randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { Linking, Platform } from 'react-native';
import { launchCamera } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { DEMO_PASSWORD, PEOPLE } from '../../dev/demo/people';
import { profileLoaded } from '../src/features/auth/sessionSlice';
import { launch, launchAs, open, press, type } from './support/phoneApp';
import { givenIntervention, read, readBytes } from './support/server';

const PNG = readFileSync(require.resolve('../assets/icon.png'));

const hashOf = bytes => createHash('sha256').update(bytes).digest('hex');

function temporaryFile(bytes) {
  const file = new File(Paths.cache, 'picked');
  file.write(bytes);

  return file.uri;
}

async function givenAddScreen(kind) {
  const world = await givenIntervention();

  await launchAs(world.manager);
  open('AddFiles', { systemId: world.system.id, kind });
  return world;
}

/** Waits until the server has the system's one file. */
async function arrivedFile({ manager, system }) {
  const attachment = await waitFor(async () => {
    const { items } = await read(manager, `/systems/${system.id}/attachments`);
    expect(items).toHaveLength(1);
    return items[0];
  });

  return {
    ...attachment,
    hash: hashOf(await readBytes(manager, `/files/${attachment.storageKey}`)),
  };
}

/** Sends what the pad's web page sends when it is read: its strokes, then its picture. */
function signOnThePad() {
  const strokes = [
    {
      points: [
        { x: 20, y: 20 },
        { x: 280, y: 140 },
      ],
    },
  ];

  for (const data of [
    JSON.stringify(strokes),
    SIGNATURE_PREFIX + PNG.toString('base64'),
  ])
    fireEvent(screen.UNSAFE_getByType('WebView'), 'message', {
      nativeEvent: { data },
    });
}

test('a technician signs in, and their plans are saved on the phone', async () => {
  const { device } = await launch();

  await type('E-mail', PEOPLE.amira.email);
  await type('Password', DEMO_PASSWORD);
  await press('Sign in');

  await waitFor(async () =>
    expect(await device.files.list('offline/downloads/whole')).toContainEqual(
      expect.objectContaining({ name: expect.stringMatching(/\.pdf$/) }),
    ),
  );
});

test('a photo goes from the camera to the server', async () => {
  launchCamera.mockResolvedValueOnce({
    assets: [{ uri: temporaryFile(PNG), type: 'image/png' }],
  });
  const world = await givenAddScreen('photo');

  await press('Camera');
  await press('Add 1 photo');

  expect(await arrivedFile(world)).toMatchObject({
    kind: 'photo',
    hash: hashOf(PNG),
  });
});

test('a plan of several chunks arrives whole, under its name', async () => {
  const bytes = Buffer.concat([
    Buffer.from('%PDF-1.7\n'),
    randomBytes(2_500_000),
  ]);
  pick.mockResolvedValueOnce([
    { uri: 'content://plan', name: 'Étage 2.pdf', size: null },
  ]);
  keepLocalCopy.mockResolvedValueOnce([
    { status: 'success', localUri: temporaryFile(bytes) },
  ]);
  const world = await givenAddScreen('plan');

  await press('Files');
  await press('Add 1 file');

  expect(await arrivedFile(world)).toMatchObject({
    fileName: 'Étage 2.pdf',
    hash: hashOf(bytes),
  });
});

test('a report that is signed on the phone completes its job', async () => {
  const { technician, manager, intervention } = await givenIntervention();
  await launchAs(technician);

  await press(/^Start/);
  await type('Work done', 'Replaced the standby battery.');
  await press('Review and sign');
  await type('Signed by', 'Hana Dvořák');
  await press(/Tap to sign/);
  await press('Done');
  signOnThePad();
  await press('Submit report');

  await waitFor(async () =>
    expect(
      await read(manager, `/interventions/${intervention.id}`),
    ).toMatchObject({
      status: 'completed',
      report: { signerName: 'Hana Dvořák' },
    }),
  );
});

test('a sheet hands its answer back once it has closed', async () => {
  const { manager, system } = await givenIntervention();
  await launchAs(manager);
  open('SystemFile', { id: system.id });

  await press('System options');
  await press(/Edit system/);

  expect(await screen.findByDisplayValue('Galaxy Flex 50')).toBeOnTheScreen();
});

describe('a refused camera', () => {
  const refuse = Platform.select({
    ios: () => request.mockResolvedValueOnce('blocked'),
    android: () =>
      launchCamera.mockResolvedValueOnce({ errorCode: 'permission' }),
  });

  beforeEach(async () => {
    refuse();
    await givenAddScreen('photo');
    await press('Camera');
  });

  test('explains itself', async () => {
    expect(
      await screen.findByText(/not allowed to use the camera/),
    ).toBeOnTheScreen();
  });

  test('offers Settings', async () => {
    await press('Settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('a screen that cannot be drawn', () => {
  let reactLog;
  let mend;

  // No tabs exist for an unknown role, so drawing them throws.
  beforeEach(async () => {
    const { store } = await launchAs((await givenIntervention()).manager);
    const { member, company } = store.getState().session;
    await screen.findByText('Harbour Road Pharmacy');

    reactLog = jest.spyOn(console, 'error').mockImplementation(() => {});
    store.dispatch(
      profileLoaded({ company, member: { ...member, role: 'unknown' } }),
    );
    mend = () => store.dispatch(profileLoaded({ company, member }));
  });

  afterEach(() => reactLog.mockRestore());

  test('says that the member’s work is safe', async () => {
    expect(
      await screen.findByText(
        'Your reports and photos are safe on this phone.',
      ),
    ).toBeOnTheScreen();
  });

  test('lets the member start again', async () => {
    await screen.findByText('Something went wrong');
    mend();

    await press('Start again');

    expect(await screen.findByText('Harbour Road Pharmacy')).toBeOnTheScreen();
  });
});
