import { createSelector, createSlice } from '@reduxjs/toolkit';

/** What screens see of the queue. Only the queue changes it. */
export const queueSlice = createSlice({
  name: 'queue',
  initialState: { items: [], sentBytes: {} },
  reducers: {
    itemsChanged(state, { payload }) {
      state.items = payload;
    },
    progressed(state, { payload: { id, sentBytes } }) {
      if (sentBytes === null) delete state.sentBytes[id];
      else state.sentBytes[id] = sentBytes;
    },
  },
});

export const { itemsChanged, progressed } = queueSlice.actions;

export const selectQueueItems = state => state.queue.items;

export const selectUnsent = createSelector(selectQueueItems, items =>
  items.filter(item => item.state === 'pending' || item.state === 'failed'),
);
