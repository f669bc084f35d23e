import { restoreAppearance } from '../features/account/appearance';
import { createSession } from '../features/auth/createSession';
import { refetchEverything } from '../store/api';
import { networkChanged } from '../store/connection';
import { createStore } from '../store/createStore';
import { createHttp } from '../store/http';

/** All of the app that lives outside React, so that background tasks can run it with no screen. */
export function createRuntime(device) {
  const runtime = {
    device,
    publicHttp: createHttp({ device }),
    /** Set while a member is signed in. */
    workspace: null,

    /** Sends what is waiting, and reads everything anew. */
    async refresh() {
      await runtime.ready;
      runtime.workspace?.queue.wake();
      await runtime.workspace?.sync.run();
      runtime.store.dispatch(refetchEverything());
    },

    async workInBackground() {
      await runtime.refresh();
      await runtime.workspace?.queue.whenIdle();
    },

    async reportPosition(position) {
      await runtime.ready;
      await (runtime.workspace
        ? runtime.workspace.tracker.report(position)
        : device.location.stop());
    },
  };

  runtime.store = createStore(runtime);
  runtime.session = createSession(runtime);
  runtime.ready = runtime.store
    .dispatch(restoreAppearance())
    .then(runtime.session.restore);

  device.connectivity.subscribe(hasNetwork => {
    const isBack =
      hasNetwork && !runtime.store.getState().connection.hasNetwork;

    runtime.store.dispatch(networkChanged(hasNetwork));
    if (isBack) runtime.refresh();
  });

  return runtime;
}
