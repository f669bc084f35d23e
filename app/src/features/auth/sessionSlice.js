import { createSlice } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    isRestored: false,
    member: null,
    company: null,
    endedBecause: null,
  },
  reducers: {
    profileLoaded: (_state, { payload: { member, company } }) => ({
      isRestored: true,
      member,
      company,
      endedBecause: null,
    }),
    sessionEnded: (_state, { payload = null }) => ({
      isRestored: true,
      member: null,
      company: null,
      endedBecause: payload,
    }),
  },
});

export const { profileLoaded, sessionEnded } = sessionSlice.actions;
