import { readArchive } from '@/db/readArchive';
import { createAppThunk } from '@/redux/createAppThunk';

export const loadArchive = createAppThunk('launch/loadArchive', (_: void, { extra }) =>
  readArchive(extra.keyValueStorage, extra.system),
);
