import { Asset } from 'expo-asset';
import ky from 'ky';
import type { BundledData, BundledFile } from '../../src/model/bundled-data';

const ASSETS: Record<BundledFile, number> = {
  countries: require('../../generated/countries.bin'),
  top50: require('../../generated/top50.bin'),
  full: require('../../generated/full.bin'),
  suffixes: require('../../generated/suffixes.bin'),
};

export const bundled: BundledData = {
  read: async (name) =>
    new Uint8Array(await ky(Asset.fromModule(ASSETS[name]).uri, { timeout: false }).arrayBuffer()),
};
