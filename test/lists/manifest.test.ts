import fc from 'fast-check';
import { expect, test } from 'vitest';
import { verifyManifest } from '../../src/lists/manifest';
import { InputError } from '../../src/model/errors';
import { encodeText } from '../../src/model/text';
import { newSigningKey, publicKeyOf, signManifest } from '../../tools/lists/signing';

const key = newSigningKey();
const release = { size: 10, sha256: 'a'.repeat(64) };
const manifest = { version: 1, publishedAt: 5, lists: { hagezi: release, future: release } };
const signed = (content) => encodeText(signManifest(content, key));
const verify = (bytes) => verifyManifest(bytes, publicKeyOf(key));

test('a signed manifest is read, even if it names an unknown list', () => {
  expect(verify(signed(manifest))).toEqual(manifest);
});

test('a manifest with any byte changed is refused', () => {
  const bytes = signed(manifest);
  fc.assert(
    fc.property(fc.nat(bytes.length - 1), fc.integer({ min: 1, max: 255 }), (at, flipped) => {
      expect(() => verify(bytes.with(at, bytes[at] ^ flipped))).toThrow(InputError);
    }),
  );
});

test('a signature does not lift the size limit', () => {
  const lists = { hagezi: { ...release, size: 2 ** 40 } };
  expect(() => verify(signed({ ...manifest, lists }))).toThrow(InputError);
});
