import { File } from 'expo-file-system';
import type { BundledData } from '../model/bundled-data';
import { bundledAsset } from './bundled-assets';

export const bundled: BundledData = {
  async read(name) {
    // In a release build this only finds the file inside the app.
    const { localUri, uri } = await bundledAsset(name).downloadAsync();
    return new File(localUri ?? uri).bytes();
  },
};
