import BellOff from 'lucide-react-native/icons/bell-off';
import Pause from 'lucide-react-native/icons/pause';
import { useMemo } from 'react';
import { overlapWith } from '../../../insights/breakage';
import { nameSome } from '../../../model/quantities';
import type { Group } from '../../../model/setup';
import { Chip } from '../../kit/chip';
import { Notice } from '../../kit/notice';
import { useApp, useAppState } from '../../shell/app-context';
import { useConsent } from './consent';

/** Marks a paid rule that the free tier keeps but does not apply. */
export function PausedChip() {
  return <Chip label="Paused" icon={Pause} />;
}

/** Shown while notifications are not allowed. `missed` completes "You will not be told when". */
export function NotificationsNotice({ missed }: { missed: string }) {
  const { notifications } = useApp().ports;
  const { consent, action } = useConsent({
    name: 'notifications',
    read: () => notifications.consent(),
    request: () => notifications.requestConsent(),
  });
  if (!consent || consent === 'granted') return null;
  return (
    <Notice
      kind="warning"
      icon={BellOff}
      title="Notifications are off"
      message={`You will not be told when ${missed}.`}
      action={action}
    />
  );
}

interface AllowlistNoticeProps {
  /** Whether the rule stops whole apps, whose traffic may go to any domain. */
  stopsApps?: boolean;
  groups?: readonly Pick<Group, 'domains' | 'appIds'>[];
}

/** Shown when the allowlist keeps open a part of what a rule blocks. */
export function AllowlistNotice({ stopsApps, groups = [] }: AllowlistNoticeProps) {
  const allowlist = useAppState(({ setup }) => setup.allowlist);
  const open = useMemo(
    () =>
      allowlist.length === 0 || stopsApps || groups.some(({ appIds }) => appIds.length > 0)
        ? allowlist
        : allowlist.filter(overlapWith(groups.flatMap(({ domains }) => domains))),
    [allowlist, stopsApps, groups],
  );
  if (open.length === 0) return null;
  return (
    <Notice
      title="The allowlist overrides this"
      message={`Connections to ${nameSome(open)} still go through.`}
    />
  );
}
