import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { onTestFinished } from 'vitest';
import { MANIFEST_FILE, releaseFile } from '../../src/lists/manifest';
import { newSigningKey, publicKeyOf, signManifest } from '../../tools/lists/signing';
import { startTestApp } from './test-app';

/** A list server for one test. Set `fault` to `(response, body, name)`; it returns false to pass. */
export async function startListServer() {
  const key = newSigningKey();
  const files = new Map();
  let edition = 0;
  const http = createServer(({ url, headers }, response) => {
    const name = url.slice(1);
    server.requests.push({ name, headers });
    if (server.fault && server.fault(response, files.get(name), name) !== false) return;
    response.writeHead(files.has(name) ? 200 : 404).end(files.get(name));
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => http.close().closeAllConnections());

  function publish(texts, { signedWith = key, publishedAt = ++edition, version = 1 } = {}) {
    const lists = {};
    for (const [id, text] of Object.entries(texts)) {
      const sha256 = createHash('sha256').update(text).digest('hex');
      lists[id] = { size: Buffer.byteLength(text), sha256 };
      files.set(releaseFile(id, lists[id]), text);
    }
    files.set(MANIFEST_FILE, signManifest({ version, publishedAt, lists }, signedWith));
  }

  const server = {
    address: `http://127.0.0.1:${http.address().port}`,
    publicKey: publicKeyOf(key),
    key,
    files,
    publish,
    requests: [],
    fault: null,
  };
  return server;
}

/** A Pro app that trusts the server. */
export async function startAppWithLists({ address, publicKey }, setup = {}) {
  const config = { ownAppId: 'com.example.own', appVersion: '1', lists: { address, publicKey } };
  const started = await startTestApp({ setup, phone: { purchase: 'owned' }, ports: { config } });
  await started.app.changeInstall({ isPro: true });
  return started;
}
