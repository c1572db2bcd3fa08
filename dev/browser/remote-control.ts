import ky from 'ky';
import { doChores } from '../../src/app/upkeep';
import { parseSetup } from '../../src/policy/parse-setup';
import type { PhoneState } from '../phone/phone-state';
import type { Connection } from '../phone/simulated-phone';
import { loadPast } from '../traffic/past';
import { replaceHistory } from './database';
import type { Device } from './device';

declare global {
  interface Window {
    /** For browser tests, and for the console. */
    phone: RemoteControl;
  }
}

export type RemoteControl = ReturnType<typeof remoteControl>;

/** Plays the phone from a script. Each step resolves once the open app has noticed it. */
export function remoteControl(device: Device) {
  const { phone, options, settle } = device;

  // Settling first lets a change that was just made in the app reach the filter.
  const settled =
    <Input extends unknown[], Result>(step: (...input: Input) => Result | Promise<Result>) =>
    async (...input: Input): Promise<Result> => {
      await settle();
      const result = await step(...input);
      await settle();
      return result;
    };

  return {
    /** Says for each connection whether it got through. */
    connect: settled((connections: Connection[]) => phone.connect(connections)),
    /** Whether one connection gets through. */
    reaches: settled(async (domain: string, connection?: Partial<Connection>) => {
      const [isAllowed] = await phone.connect([
        { appId: 'com.example.chat', domain, ...connection },
      ]);
      return isAllowed;
    }),
    /** Gives the bytes that arrived. */
    download: settled((connection: Connection) => phone.download(connection)),
    join: settled((type: PhoneState['network']['type'], ssid?: string) =>
      phone.join({ type, ssid: ssid ?? null }),
    ),
    setTime: settled((isoTime: string) => phone.setTime(Date.parse(isoTime))),
    advance: settled((milliseconds: number) => phone.setTime(phone.clock.now() + milliseconds)),
    setTimeZone: settled((timeZone: string) => phone.setTimeZone(timeZone)),
    loadSample: settled((days: number, flowsPerDay: number) =>
      loadPast(device, { days, flowsPerDay }),
    ),
    /** Takes a whole history from the database file at this address. Close the app first. */
    loadHistory: async (url: string) =>
      replaceHistory(new Uint8Array(await ky(url, { timeout: false }).arrayBuffer())),
    /** Lays records in the backup format over the app's setup. */
    setUp: settled(async (records: object) => {
      await (await device.app()).edit((setup) => parseSetup({ ...setup, ...records }));
    }),
    /** Resolves once no upkeep is left, such as building Safari's rules. */
    doChores: async () => doChores(await device.app()),
    set: async (change: Partial<PhoneState>) => phone.set(change),
    state: async () => phone.state,
    closeApp: settled(() => options.setState({ isAppOpen: false })),
    openApp: settled(() => options.setState({ isAppOpen: true })),
    /** On the history file, as it stands: close the app first. */
    runSql: (script: string) => device.ports.database.exec(script),
    inboxAddress: async () => device.inboxAddress,
  };
}
