import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { NetworkStatus } from '../services/DeviceServices';

interface EnvironmentState {
  /** Null until the first report. */
  network: NetworkStatus | null;
  isForeground: boolean;
  /** When the app last came to the foreground, in epoch milliseconds. */
  foregroundedAt: number;
}

const initialState: EnvironmentState = { network: null, isForeground: true, foregroundedAt: 0 };

export const environmentSlice = createSlice({
  name: 'environment',
  initialState,
  reducers: {
    setNetworkStatus: (state, { payload }: PayloadAction<NetworkStatus>) => {
      state.network = payload;
    },
    enterForeground: (state, { payload: timeMs }: PayloadAction<number>) => {
      state.isForeground = true;
      state.foregroundedAt = timeMs;
    },
    enterBackground: state => {
      state.isForeground = false;
    },
  },
  selectors: {
    selectIsOnline: state => state.network?.isConnected ?? true,
  },
});

export const { setNetworkStatus, enterForeground, enterBackground } = environmentSlice.actions;
export const { selectIsOnline } = environmentSlice.selectors;
