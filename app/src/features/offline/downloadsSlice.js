import { createSlice } from '@reduxjs/toolkit';

/** The whole copies on this phone, by name: `{ name, sizeBytes, savedAt }`. */
export const downloadsSlice = createSlice({
  name: 'downloads',
  initialState: {},
  reducers: {
    copiesSaved(state, { payload: copies }) {
      for (const copy of copies) state[copy.name] = copy;
    },
    copiesRemoved(state, { payload: copies }) {
      for (const copy of copies) delete state[copy.name];
    },
  },
});

export const { copiesSaved, copiesRemoved } = downloadsSlice.actions;
