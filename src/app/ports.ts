import type { Files } from '../filter/shared-files';
import type { Notice } from '../filter/snapshot';
import type { Database } from '../history/database';
import type { BundledData } from '../model/bundled-data';
import type { Config } from '../model/config';
import type { NetworkType } from '../model/network';
import type { PickedFile } from '../model/picked-file';
import type { Clock } from '../model/time';
import type { Entitlements } from './account/entitlements';
import type { ComposeOutcome, Mail } from './account/feedback';

/** The part of MMKV that the app uses. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): unknown;
  getAllKeys(): string[];
  /** Shrinks the file to what it still holds. */
  trim(): void;
}

/** What iOS says of the filter. `on` does not mean that it runs: only its heartbeat shows that. */
export type FilterPermission = 'off' | 'refused' | 'unsupported' | 'on';

export interface FilterControl {
  permission(): Promise<FilterPermission>;
  /** Turns the filter on, for which iOS may ask the user. */
  enable(): Promise<FilterPermission>;
  /** Asks the filter to read its rules and write its state. */
  wake(): Promise<void>;
}

export type Consent = 'undecided' | 'granted' | 'denied';

export interface NetworkInfo {
  /** Read afresh. Null while offline. */
  current(): Promise<{ type: NetworkType; ssid: string | null } | null>;
  /** Returns the function that unsubscribes. */
  onChange(listener: () => void): () => void;
  /** iOS gives Wi-Fi names only to apps that may see the precise location. */
  nameConsent(): Promise<Consent>;
  requestNameConsent(): Promise<Consent>;
}

export interface Notifications {
  consent(): Promise<Consent>;
  /** The filter's notifications need it too. */
  requestConsent(): Promise<Consent>;
  post(notice: Notice): Promise<void>;
  /** Arrives with the app closed too. It replaces an earlier one with the same id. */
  schedule(id: string, at: number, notice: Notice): Promise<void>;
  cancel(id: string): Promise<void>;
}

export interface SafariBlocker {
  isEnabled(): Promise<boolean>;
  /** Has Safari compile the rule file again. */
  reload(): Promise<void>;
  /** Opens Settings as near to Safari's extensions as this version of iOS allows. */
  openSettings(): Promise<void>;
}

/** All that the app needs from the phone. Each entry hands in its own. */
export interface Ports {
  config: Config;
  clock: Clock;
  bundled: BundledData;
  files: Files;
  database: Database;
  /** The user's choices. They are part of the phone's backups. */
  settings: KeyValueStore;
  /** What is derived from traffic, and therefore kept out of backups. */
  derived: KeyValueStore;
  filter: FilterControl;
  network: NetworkInfo;
  notifications: Notifications;
  safari: SafariBlocker;
  /** Null in a build without a product id. */
  entitlements: Entitlements | null;
  composeMail(mail: Mail): Promise<ComposeOutcome>;
  /** Tells the developer of a fault that the app has caught. */
  reportError(error: unknown): void;
  /** The country code of the phone's region setting. */
  region(): string | null;
  uses24HourClock(): boolean;
  fetch: typeof fetch;
  sha256(bytes: Uint8Array): Promise<Uint8Array>;
  /** Shows the system's file picker. Null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Offers the text as a file in the share sheet, and leaves no copy behind. */
  shareFile(name: string, text: string): Promise<void>;
  /** Hands over each file that is opened with this app, those that wait too. Returns the unsubscribe. */
  onFileOpened(listener: (file: PickedFile) => void): () => void;
  /** Opens this app's page in Settings. */
  openSettings(): Promise<void>;
}
