import { decodeText } from '../../src/model/text';

/** Reads a rule file as Safari does: the last rule that matches decides. */
export function safariBlocks(bytes, url, loadType = 'third-party') {
  const deciding = JSON.parse(decodeText(bytes)).findLast(
    ({ trigger }) =>
      new RegExp(trigger['url-filter']).test(url) &&
      (trigger['load-type']?.includes(loadType) ?? true),
  );
  return deciding?.action.type === 'block';
}
