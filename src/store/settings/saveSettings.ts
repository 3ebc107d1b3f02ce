import { buildSetSettings } from '../../database/settingsRepository';
import type { Settings } from '../../models/settings';
import { createActionThunk } from '../core/createAppThunk';
import { setSettings } from '../state/settingsSlice';

export const saveSettings = createActionThunk(
  'settings/saveSettings',
  async (settings: Partial<Settings>, { dispatch, extra }) => {
    await extra.database.runBatch(buildSetSettings(settings));
    dispatch(setSettings(settings));
  },
);
