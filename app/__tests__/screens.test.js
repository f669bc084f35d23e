import { BottomTabBar } from '@react-navigation/bottom-tabs';
import { act, screen } from '@testing-library/react-native';
import { launch, launchAs, open, quit } from './support/phoneApp';
import SignInScreen from '../src/features/auth/screens/SignInScreen';
import { MEMBER_SCREENS } from '../src/navigation/memberScreens';
import ThemedStack from '../src/navigation/ThemedStack';
import { readDemo } from './support/demo';
import { STACK, TABS, VISITOR } from './support/screenTable';

let demo;

beforeAll(async () => {
  demo = await readDemo();
});

const namesIn = table => Object.keys(table).sort();

/** Screens under the open one are hidden, so their text is not found. */
const expectText = async text =>
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();

test.each(Object.entries(VISITOR))(
  'a visitor opens %s',
  async (name, { shows }) => {
    await launch();
    const { navigation } = screen.UNSAFE_getByType(SignInScreen).props;

    act(() => navigation.navigate(name, { email: 'nora@northgate.example' }));

    await expectText(shows);
  },
);

test.each(Object.entries(TABS))(
  'a member opens the %s tab',
  async (name, { as = 'admin', shows }) => {
    await launchAs(demo.members[as]);

    open('Tabs', { screen: name });

    await expectText(shows);
  },
);

test.each(Object.entries(STACK))(
  'a member opens %s',
  async (name, { as = 'admin', params, shows }) => {
    await launchAs(demo.members[as]);

    open(name, params?.(demo));

    await expectText(shows);
  },
);

describe('the table leaves out', () => {
  test('no screen of a visitor', async () => {
    await launch();

    const { screens } = screen.UNSAFE_getByType(ThemedStack).props;
    expect(namesIn(VISITOR)).toEqual(namesIn(screens));
  });

  test('no tab', async () => {
    const tabs = new Set();

    for (const member of Object.values(demo.members)) {
      await launchAs(member);
      const { state } = screen.UNSAFE_getByType(BottomTabBar).props;
      state.routeNames.forEach(name => tabs.add(name));
      await quit();
    }

    expect(namesIn(TABS)).toEqual([...tabs].sort());
  });

  test('no other screen of a member', () => {
    expect(namesIn(STACK)).toEqual(namesIn(MEMBER_SCREENS));
  });
});
