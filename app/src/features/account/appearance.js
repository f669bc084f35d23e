import { createSlice } from '@reduxjs/toolkit';

const STORAGE_KEY = 'appearance';

export const APPEARANCE_LABELS = {
  system: 'Like my phone',
  light: 'Light',
  dark: 'Dark',
};

export const appearanceSlice = createSlice({
  name: 'appearance',
  initialState: 'system',
  reducers: { changed: (_state, { payload }) => payload },
});

const apply =
  appearance =>
  (dispatch, _getState, { device }) => {
    device.setAppearance(appearance);
    dispatch(appearanceSlice.actions.changed(appearance));
  };

export const restoreAppearance =
  () =>
  async (dispatch, _getState, { device }) => {
    dispatch(apply((await device.settings.getItem(STORAGE_KEY)) ?? 'system'));
  };

export const chooseAppearance =
  appearance =>
  (dispatch, _getState, { device }) => {
    dispatch(apply(appearance));
    return device.settings.setItem(STORAGE_KEY, appearance);
  };
