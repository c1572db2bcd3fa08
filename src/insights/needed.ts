import { lookUp } from '../catalog/companies';
import { isOnTop50 } from '../catalog/trackers';

/** Retrying must not be a way past the shield for the worst trackers. */
export function canBecomeNeeded(host: string): boolean {
  const category = lookUp(host)?.category;
  return category !== 'advertising' && category !== 'fingerprinting' && !isOnTop50(host);
}
