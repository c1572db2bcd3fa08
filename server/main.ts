import { messageOf } from '../src/model/errors';
import { createRelay } from './relay';
import { readSettings } from './settings';

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const relay = await createRelay(settings, process.stdout);
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => relay.close());
  await relay.listen({ host: settings.HOST, port: settings.PORT });
}

main().catch((error) => {
  console.error(messageOf(error));
  process.exit(1);
});
