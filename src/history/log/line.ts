import { MAX_APP_ID_LENGTH, normaliseAppId } from '../../model/app-id';
import { BLOCK_REASONS, MAX_FLOW_BYTES } from '../../model/flow';
import { type Clock, momentOf } from '../../model/time';
import type { Endpoint, ReadEndpoint } from '../destination';
import {
  isCount,
  isName,
  isOptionalText,
  type JsonRecord,
  parseRecord,
  parseTime,
} from '../json-lines';
import { remembering } from '../remembering';
import type { flows } from '../schema';

const MAX_ID_LENGTH = 1024;
const MAX_DAY = 3_000_000;

/** What one line, or an open and a close line together, tell of a connection. */
export interface LoggedFlow extends Omit<typeof flows.$inferSelect, 'id' | 'routeId' | 'ip'> {
  appId: string;
  endpoint: Endpoint;
}

/** An open line, a close line, or without `event` a whole flow in one line. */
interface Line extends JsonRecord {
  event?: 'open' | 'close' | null;
  id?: string | null;
  appId: string;
  domain?: string | null;
  ip?: string | null;
  networkId?: string | null;
  day?: number | null;
  bytesIn?: number | null;
  bytesOut?: number | null;
  blocked?: boolean | null;
  rule?: string | null;
}

const isOptionalId = (value: unknown) => value == null || isName(value, MAX_ID_LENGTH);
const isOptionalCount = (value: unknown, max: number) => value == null || isCount(value, max);

const isLine = (line: JsonRecord): line is Line =>
  (line.event == null || ((line.event === 'open' || line.event === 'close') && line.id != null)) &&
  isOptionalId(line.id) &&
  isName(line.appId, MAX_APP_ID_LENGTH) &&
  isOptionalText(line.domain) &&
  isOptionalText(line.ip) &&
  isOptionalId(line.networkId) &&
  isOptionalCount(line.day, MAX_DAY) &&
  isOptionalCount(line.bytesIn, MAX_FLOW_BYTES) &&
  isOptionalCount(line.bytesOut, MAX_FLOW_BYTES) &&
  (line.blocked == null || typeof line.blocked === 'boolean') &&
  isOptionalText(line.rule);

const timeOf = (line: Line) => parseTime(line.event === 'close' ? line.endedAt : line.startedAt);

const bytesOf = (line: Line, bytes?: number | null) =>
  line.blocked || line.event === 'open' ? 0 : (bytes ?? 0);

const blockReasonOf = (line: Line) =>
  (line.blocked && BLOCK_REASONS.find((reason) => reason === line.blockReason)) || null;

/** Returns a parser of log lines, which gives null for a bad one. */
export function lineParser(clock: Clock, readEndpoint: ReadEndpoint) {
  const readAppId = remembering((text) => normaliseAppId(text.trim()));

  return (text: string): LoggedFlow | null => {
    const line = parseRecord(text);
    if (!line || !isLine(line)) return null;
    const at = timeOf(line);
    if (at === null) return null;
    const blockReason = blockReasonOf(line);
    return {
      logId: line.id ?? null,
      appId: readAppId(line.appId),
      endpoint: readEndpoint(line.domain ?? null, line.ip ?? null),
      networkId: line.networkId ?? null,
      startedAt: at,
      day: line.day ?? momentOf(clock, at).day,
      endedAt: line.event === 'open' && !line.blocked ? null : at,
      bytesIn: bytesOf(line, line.bytesIn),
      bytesOut: bytesOf(line, line.bytesOut),
      blocked: line.blocked === true,
      blockReason,
      rule: line.rule ?? null,
      counted: line.event !== 'close',
      unjudged: blockReason === 'tracker',
    };
  };
}
