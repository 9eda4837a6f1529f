import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { serverAddressSchema } from '../../common/protocol/serverAddress';
import { brushSchema } from '../../common/protocol/strokes';
import { DEFAULT_BRUSH } from '../services/annotation/brushes';
import { QUALITIES } from '../services/qualityPresets';

export const THEME_MODES = ['system', 'light', 'dark'] as const;

/** Each fallback is also the setting's default. */
export const settingsSchema = v.object({
  keepRecent: v.fallback(v.boolean(), true),
  quality: v.fallback(v.picklist(QUALITIES), 'high'),
  themeMode: v.fallback(v.picklist(THEME_MODES), 'system'),
  /** Null selects the build's default server. */
  serverUrl: v.fallback(v.nullable(serverAddressSchema), null),
  brush: v.fallback(brushSchema, DEFAULT_BRUSH),
  isBroadcastHintDismissed: v.fallback(v.boolean(), false),
});
type Settings = v.InferOutput<typeof settingsSchema>;

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: v.parse(settingsSchema, {}),
  reducers: {
    updateSettings: (state, { payload }: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { updateSettings } = settingsSlice.actions;
