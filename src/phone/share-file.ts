import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const outbox = new Directory(Paths.cache, 'outbox');

function clearOutbox(): void {
  if (outbox.exists) outbox.delete();
}

// iOS may have ended the app while the share sheet was open.
clearOutbox();

export async function shareFile(name: string, text: string): Promise<void> {
  try {
    outbox.create({ idempotent: true });
    const file = new File(outbox, name);
    file.write(text);
    await shareAsync(file.uri);
  } finally {
    clearOutbox();
  }
}
