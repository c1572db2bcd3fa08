import { seenApps } from '../../history/queries/seen';
import { mapInSlices } from '../../model/slices';
import { appNameOf } from '../../policy/apps';
import type { App } from '../app';

/** Every app in any source. In slices, since a name is slow to read from an id the first time. */
export const namedApps = async (app: App): Promise<{ id: string; name: string }[]> =>
  mapInSlices(await seenApps(await app.history()), (id) => ({
    id,
    name: appNameOf(app.state.setup, id),
  }));
