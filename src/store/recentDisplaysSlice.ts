import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { codeSchema, networkHintSchema, uuidSchema } from '../../common/protocol/fields';
import { serverAddressSchema } from '../../common/protocol/serverAddress';

import { updateSettings } from './settingsSlice';

const MAX_RECENT_DISPLAYS = 20;

const recentDisplaySchema = v.object({
  id: uuidSchema,
  displayCode: codeSchema,
  displayName: v.string(),
  lastUsedAt: v.pipe(v.string(), v.isoTimestamp()),
  networkHint: networkHintSchema,
  serverUrl: serverAddressSchema,
});
export type RecentDisplay = v.InferOutput<typeof recentDisplaySchema>;

/** Keeps the valid entries of a damaged list. */
export const recentDisplaysSchema = v.object({
  displays: v.pipe(
    v.fallback(v.array(v.fallback(v.nullable(recentDisplaySchema), null)), []),
    v.transform(displays => displays.filter(display => display !== null)),
  ),
});

export const recentDisplaysSlice = createSlice({
  name: 'recentDisplays',
  initialState: v.parse(recentDisplaysSchema, {}),
  reducers: {
    addRecentDisplay: (state, { payload }: PayloadAction<RecentDisplay>) => {
      const otherDisplays = state.displays.filter(
        ({ displayCode, serverUrl }) =>
          displayCode !== payload.displayCode || serverUrl !== payload.serverUrl,
      );
      state.displays = [payload, ...otherDisplays].slice(0, MAX_RECENT_DISPLAYS);
    },
    removeRecentDisplay: (state, { payload: id }: PayloadAction<string>) => {
      state.displays = state.displays.filter(display => display.id !== id);
    },
    clearRecentDisplays: state => {
      state.displays = [];
    },
  },
  extraReducers: builder =>
    builder.addCase(updateSettings, (state, { payload }) => {
      if (payload.keepRecent === false) {
        state.displays = [];
      }
    }),
});

export const { addRecentDisplay, removeRecentDisplay, clearRecentDisplays } =
  recentDisplaysSlice.actions;
