import type { Screens } from '../navigation/routes';
import { AllowlistScreen } from './allowlist-screen';
import { BrowserReportScreen } from './browser-report-screen';
import { DomainBlocksScreen } from './domain-blocks-screen';
import { NeededDomainsScreen } from './needed-domains-screen';
import { ProtectionReportScreen } from './protection-report-screen';
import { SafariScreen } from './safari-screen';
import { ShieldScreen } from './shield-screen';

export type ShieldRoutes = {
  Shield: undefined;
  DomainBlocks: undefined;
  Allowlist: undefined;
  NeededDomains: undefined;
  SafariBlocker: undefined;
  BrowserReport: undefined;
  ProtectionReport: undefined;
};

export const shieldScreens: Screens<ShieldRoutes> = {
  Shield: ShieldScreen,
  DomainBlocks: DomainBlocksScreen,
  Allowlist: AllowlistScreen,
  NeededDomains: NeededDomainsScreen,
  SafariBlocker: SafariScreen,
  BrowserReport: BrowserReportScreen,
  ProtectionReport: ProtectionReportScreen,
};
