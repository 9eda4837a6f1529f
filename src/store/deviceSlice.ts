import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { nameSchema } from '../../common/protocol/fields';

/** Both fields are empty until the first launch has set them. */
export const storedDeviceSchema = v.object({
  displayName: v.fallback(nameSchema, ''),
  createdAt: v.fallback(v.pipe(v.string(), v.isoTimestamp()), ''),
});

export interface Device extends v.InferOutput<typeof storedDeviceSchema> {
  /** From secure storage. Empty until the app has started. */
  id: string;
}

const initialState: Device = { id: '', displayName: '', createdAt: '' };

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    /** Keeps a stored `displayName` and `createdAt`. */
    initializeDevice: (state, { payload }: PayloadAction<Device>) => {
      state.id = payload.id;
      state.displayName ||= payload.displayName;
      state.createdAt ||= payload.createdAt;
    },
    setDisplayName: (state, { payload }: PayloadAction<string>) => {
      state.displayName = payload;
    },
  },
});

export const { initializeDevice, setDisplayName } = deviceSlice.actions;
