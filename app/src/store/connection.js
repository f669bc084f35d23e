import { createSlice } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { hasNetwork: true, serverAnswers: true },
  reducers: {
    networkChanged(state, { payload }) {
      state.hasNetwork = payload;
    },
    serverAnswered(state, { payload }) {
      state.serverAnswers = payload;
    },
  },
});

export const { networkChanged, serverAnswered } = connectionSlice.actions;

export const selectIsOffline = ({ connection }) =>
  !connection.hasNetwork || !connection.serverAnswers;

export const useIsOffline = () => useSelector(selectIsOffline);
