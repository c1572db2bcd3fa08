import { parseRuleId } from '../../policy/rule-id';
import type { Action } from '../kit/button';
import { useOpenTab, useStack } from '../navigation/routes';

/** The way to the screen where a rule is changed. Built-in rules have none. */
export function useRuleLink(rule: string | null, appId: string): Action | undefined {
  const { navigate } = useStack();
  const openTab = useOpenTab();
  const { kind, key: id = '' } = parseRuleId(rule ?? '') ?? {};
  switch (kind) {
    case 'appBlock':
    case 'learned':
      return { label: 'Open the app’s page', onPress: () => navigate('AppDetail', { appId }) };
    case 'briefAllow':
      return { label: 'Finish fixing the app', onPress: () => navigate('Repair', { appId }) };
    case 'profileDeny':
    case 'lockdown':
      return { label: 'Open the profile', onPress: () => navigate('ProfileEditor', { id }) };
    case 'limit':
      return { label: 'Open the limit', onPress: () => navigate('LimitEditor', { id }) };
    case 'profileGroup':
      return { label: 'Open the group', onPress: () => navigate('GroupEditor', { id }) };
    case 'silencedGroup':
      return { label: 'Open Schedules', onPress: () => navigate('Schedules') };
    case 'companyBlock':
      return {
        label: 'Open the company',
        onPress: () => navigate('CompanyDetail', { companyId: id }),
      };
    case 'allowlist':
      return { label: 'Open the allowlist', onPress: () => navigate('Allowlist') };
    case 'pause':
      return { label: 'Open Shield', onPress: () => openTab('Shield') };
    default:
      return undefined;
  }
}
