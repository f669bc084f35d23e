import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { appearanceSlice } from '../features/account/appearance';
import { sessionEnded, sessionSlice } from '../features/auth/sessionSlice';
import { downloadsSlice } from '../features/offline/downloadsSlice';
import { syncSlice } from '../features/offline/syncSlice';
import { queueSlice } from '../features/uploads/queueSlice';
import { api } from './api';
import { connectionSlice } from './connection';

const slices = combineSlices(
  api,
  appearanceSlice,
  connectionSlice,
  downloadsSlice,
  queueSlice,
  sessionSlice,
  syncSlice,
);

/** Nothing of a member stays in memory for the next person on the phone. */
function reducer(state, action) {
  if (!sessionEnded.match(action)) return slices(state, action);

  const connection = { ...state.connection, serverAnswers: true };
  return slices({ appearance: state.appearance, connection }, action);
}

export const createStore = runtime =>
  configureStore({
    reducer,
    middleware: defaults =>
      // The development checks would walk a whole snapshot on every action.
      defaults({
        thunk: { extraArgument: runtime },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });
