import { bytesToHex } from '@noble/hashes/utils.js';
import { InputError } from '../model/errors';
import { MEGABYTE } from '../model/quantities';
import type { CommunityListId } from '../model/tracker-list';
import { download } from './download';
import {
  isWebPage,
  MANIFEST_FILE,
  type Manifest,
  type Release,
  releaseFile,
  verifyManifest,
} from './manifest';

/** Room for a Wi-Fi sign-in page in the manifest's place, so that it can be named as one. */
const MAX_MANIFEST_BYTES = MEGABYTE;

export type Sha256 = (bytes: Uint8Array) => Promise<Uint8Array>;

/** Where the signed lists are published, and the means to fetch and check them. */
export interface Channel {
  address: string;
  publicKey: string;
  fetch: typeof fetch;
  sha256: Sha256;
}

async function fetchFile(
  { address, fetch }: Channel,
  name: string,
  maxBytes: number,
  onBytes?: (received: number) => void,
): Promise<Uint8Array> {
  const url = `${address.replace(/\/$/, '')}/${name}`;
  const bytes = await download(url, { fetch, maxBytes, onBytes });
  if (isWebPage(bytes)) {
    throw new InputError('A web page came instead. You may have to sign in to this Wi-Fi network.');
  }
  return bytes;
}

/** A manifest from before `notBefore` is refused, since anyone can replay an old signed file. */
export async function fetchManifest(channel: Channel, notBefore: number): Promise<Manifest> {
  const bytes = await fetchFile(channel, MANIFEST_FILE, MAX_MANIFEST_BYTES);
  const manifest = verifyManifest(bytes, channel.publicKey);
  if (manifest.publishedAt < notBefore) {
    throw new InputError('The server offers older lists than it did before.');
  }
  return manifest;
}

/** The text of a release that a verified manifest names. */
export async function fetchRelease(
  channel: Channel,
  id: CommunityListId,
  release: Release,
  onProgress: (share: number) => void,
): Promise<Uint8Array> {
  const { size, sha256 } = release;
  const text = await fetchFile(channel, releaseFile(id, release), size, (received) =>
    onProgress(received / size),
  );
  if (text.length < size) throw new InputError('The file is incomplete.');
  if (bytesToHex(await channel.sha256(text)) !== sha256) {
    throw new InputError('The file does not match its signature.');
  }
  return text;
}
