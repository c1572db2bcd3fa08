import { Asset } from 'expo-asset';
import type { BundledFile } from '../model/bundled-data';

const MODULES: Record<BundledFile, number> = {
  countries: require('../../generated/countries.bin'),
  top50: require('../../generated/top50.bin'),
  full: require('../../generated/full.bin'),
  suffixes: require('../../generated/suffixes.bin'),
};

export const bundledAsset = (name: BundledFile): Asset => Asset.fromModule(MODULES[name]);
