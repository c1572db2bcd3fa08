import { MAX_APP_ID_LENGTH, normaliseAppId } from '../../model/app-id';
import { hasReportRecord } from '../../model/privacy-report';
import { isCount, isName, parseRecord, parseTime, splitLines } from '../json-lines';

const MAX_HITS = 1e9;

/** One `networkActivity` line. Its `context` is browsing history, and is never read. */
export interface NetworkRecord {
  appId: string;
  domain: string;
  hits: number;
  firstAt: number;
  lastAt: number;
  /** The user caused these hits, by opening a page. */
  isFromPage: boolean;
}

/** `other` is a blank line, or a sound one on something else, such as the use of the camera. */
export function parseReportLine(text: string): NetworkRecord | 'other' | 'bad' {
  if (text === '') return 'other';
  const line = parseRecord(text);
  if (typeof line?.type !== 'string') return 'bad';
  if (line.type !== 'networkActivity') return 'hits' in line ? 'bad' : 'other';

  const { bundleID, domain, hits } = line;
  const lastAt = parseTime(line.timeStamp);
  const isSound =
    isName(bundleID, MAX_APP_ID_LENGTH) && typeof domain === 'string' && isCount(hits, MAX_HITS);
  if (!isSound || lastAt === null) return 'bad';
  if (hits === 0) return 'other';
  return {
    appId: normaliseAppId(bundleID.trim()),
    domain,
    hits,
    firstAt: parseTime(line.firstTimeStamp) ?? lastAt,
    lastAt,
    isFromPage: line.initiatedType === 'NonAppInitiated',
  };
}

/** Whether a file that starts with these bytes is an App Privacy Report. A few thousand will do. */
export const looksLikeReport = (firstBytes: Uint8Array): boolean =>
  splitLines(firstBytes).some(hasReportRecord);
