import { nodePorts } from '../../dev/node/ports';
import { memoryFiles } from '../../dev/phone/memory-storage';
import { SimulatedPhone } from '../../dev/phone/simulated-phone';
import { catchUp } from '../../src/app/catch-up';
import { enableFilter, finishOnboarding } from '../../src/app/onboarding';
import { openApp } from '../../src/app/open-app';
import { LEDGER_FOLDER, LOG_FOLDER } from '../../src/filter/shared-files';
import { allFlows } from '../../src/history/queries/flows';
import { decodeText } from '../../src/model/text';
import { parseSetup } from '../../src/policy/parse-setup';

/** A Monday, at noon. */
export const START = Date.parse('2027-03-01T12:00:00Z');
export const CHAT = 'com.example.chat';
export const GAME = 'org.example.game';

/** The whole app on a simulated phone, just after onboarding. Its clock moves only when set. */
export async function startTestApp({ setup = {}, phone: state = {}, ports: own = {} } = {}) {
  const phone = new SimulatedPhone(memoryFiles(), {
    frozenAt: START,
    timeZone: 'UTC',
    notificationConsent: 'granted',
    ...state,
  });
  const ports = { ...(await nodePorts(phone)), ...own };
  const app = await openApp(ports);
  await app.edit(() => parseSetup({ version: 1, ...setup }));
  await finishOnboarding(app);
  await enableFilter(app);

  /** Whether one connection gets through. */
  const reaches = async (domain, connection = {}) =>
    (await phone.connect([{ appId: CHAT, domain, ip: '203.0.113.9', ...connection }]))[0];

  /** The app as it is after being closed and opened again. */
  async function reopen() {
    const reopened = await openApp(ports);
    await catchUp(reopened);
    return reopened;
  }
  return { app, phone, ports, reaches, reopen };
}

export async function storedFlows(app) {
  await catchUp(app);
  const flows = [];
  for await (const flow of allFlows(await app.history())) flows.push(flow);
  return flows;
}

/** Every store, shared file and table, as text. */
export async function allThatIsStored({ settings, derived, files, database }) {
  const texts = [settings, derived].flatMap((store) => store.getAllKeys().map(store.getString));
  for (const folder of ['rules', 'activity', LOG_FOLDER, LEDGER_FOLDER]) {
    for (const { name } of await files.list(folder)) {
      texts.push(decodeText(await files.read(`${folder}/${name}`)));
    }
  }
  const tables = await database.query("select name from sqlite_schema where type = 'table'", []);
  for (const [table] of tables) texts.push(await database.query(`select * from ${table}`, []));
  return texts.join('\n');
}
