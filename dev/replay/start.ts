import type { App } from '../../src/app/app';
import { enableFilter } from '../../src/app/onboarding';
import { openApp } from '../../src/app/open-app';
import { installIndex } from '../../src/lists/installed';
import { indexList, MAX_LIST_BYTES } from '../../src/lists/parse';
import { InputError, messageOf } from '../../src/model/errors';
import type { CommunityListId } from '../../src/model/tracker-list';
import { MAX_BACKUP_BYTES, readBackup } from '../../src/policy/backup';
import { initialSetup } from '../../src/policy/parse-setup';
import { readDiskFile } from '../node/disk-file';
import { nodePorts } from '../node/ports';
import { memoryFiles } from '../phone/memory-storage';
import { SimulatedPhone } from '../phone/simulated-phone';
import type { Options } from './options';

async function installList(app: App, id: CommunityListId, path: string): Promise<void> {
  const file = await readDiskFile(path, MAX_LIST_BYTES);
  const { index } = await indexList(id, await file.read(0, file.size)).catch((error) => {
    throw new InputError(`“${file.name}”: ${messageOf(error)}`);
  });
  app.update({
    lists: { ...app.state.lists, [id]: await installIndex(app.ports.files, id, index) },
  });
}

/** The app on a simulated phone, filtering, and set up as the options say. */
export async function startApp({ setupPath, tier, lists }: Options) {
  const setup = setupPath
    ? await readBackup(await readDiskFile(setupPath, MAX_BACKUP_BYTES))
    : initialSetup();
  const phone = new SimulatedPhone(memoryFiles(), { frozenAt: Date.now() });
  const app = await openApp(await nodePorts(phone));
  await app.changeInstall({ isPro: tier === 'pro' });
  await app.edit(() => ({ ...setup, enabledLists: ['top50', ...lists.map(({ id }) => id)] }));
  for (const list of lists) if (list.path !== null) await installList(app, list.id, list.path);
  await enableFilter(app);
  return { app, phone };
}
