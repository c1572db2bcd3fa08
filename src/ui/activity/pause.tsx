import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Pause from 'lucide-react-native/icons/pause';
import { canFilter } from '../../app/filter-health';
import { PAUSE_LENGTHS, pauseBlocking, resumeBlocking } from '../../app/fixing/overrides';
import { appNameOf } from '../../policy/apps';
import { SmallButton } from '../kit/button';
import { useConfirm } from '../kit/confirm';
import { Notice } from '../kit/notice';
import { Row } from '../kit/row';
import { useAttempt } from '../shell/actions';
import { useApp, useAppState } from '../shell/app-context';
import { useTimeOf } from '../shell/times';

/** Without an app, it is about all of them. */
interface PauseProps {
  appId?: string | null;
}

function usePauses() {
  const app = useApp();
  const attempt = useAttempt();
  const timeOf = useTimeOf();
  const pauses = useAppState(({ install }) => install.overrides.pauses);
  return pauses.map(({ appId, until }) => ({
    appId,
    endsAt: timeOf(until),
    resume: () => attempt(() => resumeBlocking(app, appId)),
  }));
}

function useWhom() {
  const apps = useAppState(({ setup }) => setup.apps);
  return (appId: string | null) => (appId === null ? 'all apps' : appNameOf({ apps }, appId));
}

/** For each screen that would otherwise look protected: every pause that bears on it. */
export function PauseNotices({ appId = null }: PauseProps) {
  const whom = useWhom();
  return usePauses()
    .filter((pause) => appId === null || pause.appId === null || pause.appId === appId)
    .map((pause) => (
      <Notice
        key={pause.appId}
        kind="warning"
        icon={CirclePause}
        title={`Paused for ${whom(pause.appId)} until ${pause.endsAt}`}
        message="Trackers get through until then."
        action={{ label: 'Resume now', onPress: pause.resume }}
      />
    ));
}

export function PauseRow({ appId = null }: PauseProps) {
  const app = useApp();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const whom = useWhom();
  const running = usePauses().find((pause) => pause.appId === appId);
  const hasFilter = useAppState(canFilter);

  async function pause() {
    const length = await confirm({
      title: `Pause for ${whom(appId)}?`,
      message:
        'Tracker lists rest, then come back by themselves. Your own blocks and limits stay on.',
      actions: PAUSE_LENGTHS.map((value) => ({ value, label: formatDistanceStrict(0, value) })),
    });
    if (length) await attempt(() => pauseBlocking(app, appId, length));
  }

  if (!hasFilter) return null;
  const look = { icon: Pause, tone: 'indigo' } as const;
  return running ? (
    <Row
      {...look}
      title={`Paused until ${running.endsAt}`}
      accessory={<SmallButton label="Resume" onPress={running.resume} />}
    />
  ) : (
    <Row {...look} kind="action" title="Pause tracker blocking" onPress={pause} />
  );
}
