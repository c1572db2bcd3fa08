export const BLOCK_REASONS = ['tracker', 'domain', 'app', 'profile', 'limit', 'group'] as const;
export type BlockReason = (typeof BLOCK_REASONS)[number];

/** In each direction: 10 TB. */
export const MAX_FLOW_BYTES = 1e13;

/** One connection, or one attempt at a connection. */
export interface Flow {
  id: string;
  appId: string;
  domain: string | null;
  ip: string | null;
  countryCode: string | null;
  networkId: string | null;
  bytesIn: number;
  bytesOut: number;
  /** Milliseconds since 1970. */
  startedAt: number;
  blocked: boolean;
  blockReason: BlockReason | null;
}
