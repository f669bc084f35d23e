import {
  act,
  cleanup,
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import App from '../../App';
import Tabs from '../../src/navigation/Tabs';
import { networkIsQuiet } from './network';
import { read } from './server';

configure({ asyncUtilTimeout: 20_000 });

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');
const [, provideRoot] = registerComponent.mock.lastCall;
const Root = provideRoot();

/** What the ref of a native view holds. */
const nativeView = () => ({ injectJavaScript() {}, redraw() {} });

let runtime;

/** Mounts what index.js registered. Gives its runtime. */
export async function launch() {
  // The server answers when it will, so not every update can be inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  render(<Root />, { createNodeMock: nativeView });
  runtime = screen.UNSAFE_getByType(App).props.runtime;
  await screen.findByText('Sign in to Zonebook');

  return runtime;
}

export async function launchAs(member) {
  await launch();
  await runtime.session.begin({
    token: member.token,
    ...(await read(member, '/me')),
  });
  await screen.findByLabelText('Account');

  return runtime;
}

export function open(name, params) {
  const { navigation } = screen.UNSAFE_getByType(Tabs).props;

  act(() => navigation.navigate(name, params));
}

export async function press(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function quit() {
  cleanup();
  await runtime?.session.end();
  await networkIsQuiet();
}

afterEach(quit);
