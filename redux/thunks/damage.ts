import { listDamagedCopyKeys } from '@/db/damage';
import { createAppThunk } from '@/redux/createAppThunk';

import { changeArchive } from './changeArchive';

export const dismissDamageNotice = createAppThunk('damage/dismissNotice', (_: void, api) =>
  changeArchive(api, (writer) => writer.clearDamageReports()),
);

export const countDamagedCopies = createAppThunk(
  'damage/countCopies',
  async (_: void, { extra }) => (await listDamagedCopyKeys(extra.keyValueStorage)).length,
);

export const deleteDamagedCopies = createAppThunk('damage/deleteCopies', async (_: void, { extra }) => {
  for (const key of await listDamagedCopyKeys(extra.keyValueStorage)) await extra.keyValueStorage.removeItem(key);
});
