import App from '@zonebook/app/App';
import { createRuntime } from '@zonebook/app/src/runtime/createRuntime';
import { registerRootComponent } from 'expo';
import { browser } from './device';
import { loadFiles } from './device/files';
import './phoneMargins.css';

loadFiles().then(() => {
  const runtime = createRuntime(browser);

  browser.location.onPosition = runtime.reportPosition;
  registerRootComponent(() => <App runtime={runtime} />);
});
