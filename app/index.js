import './src/device/intl';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import App from './App';
import { phone } from './src/device';
import { defineBackgroundTasks } from './src/device/backgroundTasks';
import { createRuntime } from './src/runtime/createRuntime';

preventAutoHideAsync();

const runtime = createRuntime(phone);

defineBackgroundTasks(runtime);
registerRootComponent(() => <App runtime={runtime} />);
