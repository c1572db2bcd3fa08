import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { checkSafariBlocker } from '../../app/shield/safari';
import { SECOND } from '../../model/time';
import { useApp } from '../shell/app-context';

/** Whether the blocker is on. iOS announces no change, so it is asked while the screen is in front. */
export function useSafariBlocker() {
  const app = useApp();
  return useQuery({
    queryKey: ['safariBlocker'],
    queryFn: () => checkSafariBlocker(app),
    refetchInterval: 2 * SECOND,
    enabled: useIsFocused(),
  });
}
