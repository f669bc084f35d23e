import { createSlice } from '@reduxjs/toolkit';

const NEVER_SYNCED = {
  snapshot: null,
  etag: null,
  syncedAt: null,
  error: null,
};

/** A technician's last `GET /sync`. `syncedAt` is when that request was made. */
export const syncSlice = createSlice({
  name: 'sync',
  initialState: NEVER_SYNCED,
  reducers: {
    synced: (state, { payload }) => ({ ...state, ...payload, error: null }),
    syncFailed: (state, { payload }) => ({ ...state, error: payload }),
    snapshotDropped: () => NEVER_SYNCED,
  },
});

export const { synced, syncFailed, snapshotDropped } = syncSlice.actions;
