import type { Settings } from '@/domain/records';
import { createAppThunk } from '@/redux/createAppThunk';

import { changeArchive } from './changeArchive';
import { persistSettings } from './persist';

export const updateSettings = createAppThunk('settings/update', (changes: Partial<Settings>, api) =>
  changeArchive(api, () => api.dispatch(persistSettings({ ...api.getState().settings, ...changes })).unwrap()),
);
