import {
  createPrivateKey,
  createPublicKey,
  generateKeyPairSync,
  type KeyObject,
  sign,
} from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Envelope, Manifest } from '../../src/lists/manifest';
import { InputError } from '../../src/model/errors';

export const newSigningKey = (): KeyObject => generateKeyPairSync('ed25519').privateKey;

export async function readSigningKey(path: string): Promise<KeyObject> {
  const pem = await readFile(path);
  try {
    const key = createPrivateKey(pem);
    if (key.asymmetricKeyType === 'ed25519') return key;
  } catch {
    // OpenSSL's message would not help.
  }
  throw new InputError(`${path} is not an Ed25519 private key. Make one with npm run lists:key.`);
}

/** As the app's build settings take it. */
export function publicKeyOf(key: KeyObject): string {
  const { x = '' } = createPublicKey(key).export({ format: 'jwk' });
  return Buffer.from(x, 'base64url').toString('hex');
}

/** The text of the manifest's file. */
export function signManifest(content: Manifest, key: KeyObject): string {
  const manifest = JSON.stringify(content);
  const signature = sign(null, Buffer.from(manifest), key).toString('hex');
  return JSON.stringify({ manifest, signature } satisfies Envelope);
}
