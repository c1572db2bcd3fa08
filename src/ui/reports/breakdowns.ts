import type { UsageKey } from '../../history/queries/usage';
import type { Setup } from '../../model/setup';
import { appNameOf } from '../../policy/apps';
import { networkLabelOf } from '../../policy/networks';

interface BreakdownWords {
  title: string;
  noun: string;
  nameOf(setup: Setup, id: string): string;
}

export const BREAKDOWNS: Record<UsageKey, BreakdownWords> = {
  app: { title: 'Data by app', noun: 'app', nameOf: appNameOf },
  network: { title: 'Data by network', noun: 'network', nameOf: networkLabelOf },
};
