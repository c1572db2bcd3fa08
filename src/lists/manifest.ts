import { ed25519 } from '@noble/curves/ed25519.js';
import { hexToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import { InputError } from '../model/errors';
import { decodeText, encodeText } from '../model/text';
import type { CommunityListId } from '../model/tracker-list';
import { MAX_LIST_BYTES } from './parse';

export const MANIFEST_FILE = 'manifest.json';

export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);

export const releaseSchema = z.object({
  size: z.int().positive().max(MAX_LIST_BYTES),
  sha256: sha256Schema,
});

const manifestSchema = z.object({
  version: z.literal(1),
  /** Milliseconds since 1970. It only ever grows. */
  publishedAt: z.int(),
  /** By list id. Ids that this version does not know do no harm. */
  lists: z.record(z.string(), releaseSchema),
});

/** Text and signature share a file, so that no cache can serve one without the other. */
const envelopeSchema = z.object({
  manifest: z.string().max(4096),
  signature: z.string().regex(/^[0-9a-f]{128}$/),
});

/** One published edition of a list. */
export type Release = z.output<typeof releaseSchema>;
export type Manifest = z.output<typeof manifestSchema>;
export type Envelope = z.output<typeof envelopeSchema>;

/** The name follows the content, so a cached file is never the wrong one. */
export const releaseFile = (id: CommunityListId, { sha256 }: Release): string =>
  `${id}-${sha256.slice(0, 16)}.txt`;

export const isWebPage = (bytes: Uint8Array): boolean =>
  /^\s*</.test(decodeText(bytes.subarray(0, 1024)));

function parseJson<Value>(schema: z.ZodType<Value>, text: string, refusal: string): Value {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    throw new InputError(refusal);
  }
}

/** Throws an `InputError` unless the bytes are a manifest that was signed with this key. */
export function verifyManifest(bytes: Uint8Array, publicKey: string): Manifest {
  const { manifest, signature } = parseJson(
    envelopeSchema,
    decodeText(bytes),
    'The server’s answer is damaged.',
  );
  if (!ed25519.verify(hexToBytes(signature), encodeText(manifest), hexToBytes(publicKey))) {
    throw new InputError('The signature is not valid.');
  }
  return parseJson(manifestSchema, manifest, 'The lists need a newer version of this app.');
}
