import type { PickedFile } from '../../src/model/picked-file';

type Listener = (file: PickedFile) => void;

const waiting: PickedFile[] = [];
let receive: Listener | null = null;

/** Plays the share sheet. As in iOS's inbox, a file waits until the app is there to take it. */
export function shareWithApp(file: PickedFile): void {
  if (receive) receive(file);
  else waiting.push(file);
}

export function onFileOpened(listener: Listener): () => void {
  receive = listener;
  for (const file of waiting.splice(0)) listener(file);
  return () => {
    receive = null;
  };
}
