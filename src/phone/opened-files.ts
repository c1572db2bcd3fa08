import { Directory, File, Paths } from 'expo-file-system';
import { Linking } from 'react-native';
import type { PickedFile } from '../model/picked-file';
import { takeCopy } from './take-copy';

/**
 * iOS copies a file that is opened from the share sheet into an inbox, and sends its address.
 * A report holds browsing history and the inbox is backed up, so no copy may stay there.
 */
export function onFileOpened(listener: (file: PickedFile) => void): () => void {
  let isListening = true;
  function receive(url: string | null | undefined): void {
    if (!isListening || !url?.startsWith('file:')) return;
    const file = new File(url);
    // Anything outside an inbox would be the user's original.
    if (file.exists && file.parentDirectory.name.endsWith('Inbox')) listener(takeCopy(file));
  }

  const inbox = new Directory(Paths.document, 'Inbox');
  for (const waiting of inbox.exists ? inbox.list() : []) receive(waiting.uri);
  Linking.getInitialURL().then(receive);
  const subscription = Linking.addEventListener('url', ({ url }) => receive(url));
  return () => {
    isListening = false;
    subscription.remove();
  };
}
