import {
  isCount,
  isName,
  isOptionalText,
  parseRecord,
  parseTime,
  readLines,
} from '../../src/history/json-lines';
import { MAX_APP_ID_LENGTH } from '../../src/model/app-id';
import { MAX_FLOW_BYTES } from '../../src/model/flow';
import type { PickedFile } from '../../src/model/picked-file';
import type { Network } from '../../src/model/setup';
import type { Path } from '../phone/simulated-filter';
import type { Connection } from '../phone/simulated-phone';

const UNKNOWN_WIFI: Path = { type: 'wifi', id: null };

export type TimedConnection = Connection & { startedAt: number };

/** A connection, or what is wrong with the line. */
function parseAttempt(text: string, networks: readonly Network[]): TimedConnection | string {
  const line = parseRecord(text);
  if (!line) return 'it is not one JSON object';
  const { appId, domain, ip, networkId } = line;
  const [bytesIn, bytesOut] = [line.bytesIn ?? 0, line.bytesOut ?? 0];
  const startedAt = parseTime(line.startedAt);
  const path = networkId == null ? UNKNOWN_WIFI : networks.find(({ id }) => id === networkId);
  if (!isName(appId, MAX_APP_ID_LENGTH) || appId.trim() === '')
    return 'appId is missing or unusable';
  if (startedAt === null) return 'startedAt is not a time such as 2027-03-01T12:00:00Z';
  if (!isOptionalText(domain) || !isOptionalText(ip)) return 'domain and ip must be text';
  if (!isCount(bytesIn, MAX_FLOW_BYTES) || !isCount(bytesOut, MAX_FLOW_BYTES)) {
    return 'bytesIn and bytesOut must be whole numbers from 0 to 10 TB';
  }
  if (!path) return `the setup has no network ${JSON.stringify(networkId)}`;
  const { type, id } = path;
  return {
    appId: appId.trim(),
    domain,
    ip: ip?.trim(),
    bytesIn,
    bytesOut,
    startedAt,
    path: { type, id },
  };
}

/** Reads connection attempts, one JSON line each in the shape of a flow, a few hundred at a time. */
export async function* readAttempts(
  file: PickedFile,
  networks: readonly Network[],
  onBadLine: (lineNumber: number, why: string) => void,
): AsyncGenerator<TimedConnection[]> {
  let lineNumber = 0;
  for await (const { lines } of readLines(file.read)) {
    yield lines.flatMap((text) => {
      lineNumber += 1;
      const attempt = text === '' ? [] : parseAttempt(text, networks);
      if (typeof attempt !== 'string') return attempt;
      onBadLine(lineNumber, attempt);
      return [];
    });
  }
}
