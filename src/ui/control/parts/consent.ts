import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { Consent } from '../../../app/ports';
import { SECOND } from '../../../model/time';
import type { Action } from '../../kit/button';
import { useAttempt } from '../../shell/actions';
import { useApp } from '../../shell/app-context';

interface Permission {
  name: 'location' | 'notifications';
  read(): Promise<Consent>;
  request(): Promise<Consent>;
}

/** A consent, which may change in Settings at any time, and the action that leads to giving it. */
export function useConsent({ name, read, request }: Permission) {
  const { ports } = useApp();
  const attempt = useAttempt();
  const { data: consent, refetch } = useQuery({
    queryKey: ['consent', name],
    queryFn: () => read(),
    refetchInterval: SECOND,
    enabled: useIsFocused(),
  });
  const ask = () => attempt(() => request().then(() => refetch()));
  const action: Action =
    consent === 'undecided'
      ? { label: `Allow ${name}`, onPress: ask }
      : { label: 'Open Settings', onPress: () => attempt(() => ports.openSettings()) };
  return { consent, action };
}
