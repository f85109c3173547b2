import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { INITIAL_SYNC_STATUS, type SyncStatus } from '@/sync/status';

export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState: INITIAL_SYNC_STATUS,
  reducers: {
    setSyncStatus: (_state, action: PayloadAction<SyncStatus>) => action.payload,
  },
});

export const { setSyncStatus } = syncStatusSlice.actions;
