import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import type { BundledData, BundledFile } from '../model/bundled-data';

const ASSETS: Record<BundledFile, number> = {
  countries: require('../../generated/countries.bin'),
  top50: require('../../generated/top50.bin'),
  full: require('../../generated/full.bin'),
  suffixes: require('../../generated/suffixes.bin'),
};

export const bundled: BundledData = {
  async read(name) {
    // In a release build this only finds the file inside the app.
    const { localUri, uri } = await Asset.fromModule(ASSETS[name]).downloadAsync();
    return new File(localUri ?? uri).bytes();
  },
};
