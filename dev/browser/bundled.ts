import ky from 'ky';
import type { BundledData } from '../../src/model/bundled-data';
import { bundledAsset } from '../../src/phone/bundled-assets';

export const bundled: BundledData = {
  read: async (name) =>
    new Uint8Array(await ky(bundledAsset(name).uri, { timeout: false }).arrayBuffer()),
};
