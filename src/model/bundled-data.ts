export type BundledFile = 'countries' | 'top50' | 'full' | 'suffixes';

/** Binary tables that ship with the app as `generated/<name>.bin`, read only when needed. */
export interface BundledData {
  read(name: BundledFile): Promise<Uint8Array>;
}
