import { z } from 'zod';
import { wifiNetworkId } from '../../model/network';
import { nameSchema, type Setup } from '../../model/setup';
import { encodeText } from '../../model/text';
import { unusedNameSchema } from './name';

const MAX_SSID_BYTES = 32;

export const newWifiSchema = ({ networks }: Setup) =>
  z.object({
    name: nameSchema
      .refine((ssid) => encodeText(ssid).length <= MAX_SSID_BYTES, 'No Wi-Fi name is this long')
      .refine((ssid) => {
        const id = wifiNetworkId(ssid);
        return networks.every((network) => network.id !== id);
      }, 'This network is already on the list'),
  });

export function networkLabelSchema({ networks }: Setup, networkId: string) {
  const named = networks.map(({ id, label }) => ({ id, name: label }));
  return z.object({ name: unusedNameSchema(named, networkId) });
}
