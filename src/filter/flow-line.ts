import type { BlockReason } from '../model/flow';
import type { LocalDay } from '../model/time';

interface LineOfFlow {
  id: string;
  appId: string;
  domain: string | null;
  /** As iOS gave it, so possibly with a zone, or all zeros. */
  ip: string | null;
  networkId: string;
  /** The local date when the line was written. The zone may have changed by the time it is read. */
  day: LocalDay;
}

/** Written for every verdict. A blocked flow gets no other line. */
export interface OpenLine extends LineOfFlow {
  event: 'open';
  startedAt: string;
  blocked: boolean;
  blockReason: BlockReason | null;
  /** The rule that decided, if one did. */
  rule: string | null;
}

/** iOS reports bytes only at close. The line repeats its flow, whose open line may have expired. */
export interface CloseLine extends LineOfFlow {
  event: 'close';
  endedAt: string;
  bytesIn: number;
  bytesOut: number;
}

export type FlowLine = OpenLine | CloseLine;
