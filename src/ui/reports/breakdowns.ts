import type { UsageKey } from '../../history/queries/usage';
import type { Setup } from '../../model/setup';
import { appNameOf } from '../../policy/apps';
import { networkLabelOf } from '../../policy/networks';

interface BreakdownWords {
  title: string;
  screenTitle: string;
  noun: string;
  nameOf(setup: Setup, id: string): string;
}

export const BREAKDOWNS: Record<UsageKey, BreakdownWords> = {
  app: { title: 'Data by app', screenTitle: 'Data by App', noun: 'app', nameOf: appNameOf },
  network: {
    title: 'Data by network',
    screenTitle: 'Data by Network',
    noun: 'network',
    nameOf: networkLabelOf,
  },
};
