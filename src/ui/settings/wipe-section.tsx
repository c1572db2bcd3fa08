import { useMutation, useQueryClient } from '@tanstack/react-query';
import { type WipeExtent, wipeData } from '../../app/account/wipe';
import { useConfirm } from '../kit/confirm';
import { Row } from '../kit/row';
import { Section } from '../kit/section';
import { useToast } from '../kit/toast';
import { useAttempt } from '../shell/actions';
import { LIVE_KEY } from '../shell/answers';
import { useApp } from '../shell/app-context';

interface Wipe {
  extent: WipeExtent;
  title: string;
  warning: string;
  done: string;
}

const WIPES: Wipe[] = [
  {
    extent: 'history',
    title: 'Erase history',
    warning:
      'All measured traffic and imported reports are erased, and data limits count from zero. Your rules stay.',
    done: 'History erased',
  },
  {
    extent: 'everything',
    title: 'Erase everything',
    warning:
      'All history is erased, and so are your blocks, profiles, groups, limits, schedules and Wi-Fi names.',
    done: 'Everything erased',
  },
];

export function WipeSection() {
  const app = useApp();
  const client = useQueryClient();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const toast = useToast();
  const { mutateAsync: erase, isPending } = useMutation({
    mutationFn: (extent: WipeExtent) => wipeData(app, extent),
    // Screens out of sight would otherwise show their last answer once more.
    onSettled: () => client.resetQueries({ queryKey: [LIVE_KEY] }),
  });

  async function ask({ extent, title, warning, done }: Wipe) {
    const isSure = await confirm({
      title: `${title}?`,
      message: `${warning} This cannot be undone.`,
      actions: [{ label: 'Erase', value: true, destructive: true }],
    });
    if (isSure && (await attempt(() => erase(extent)))) toast(done);
  }

  return (
    <Section footer="Your purchase and trial stay as they are.">
      {WIPES.map((wipe) => (
        <Row
          key={wipe.extent}
          title={wipe.title}
          kind="destructive"
          disabled={isPending}
          onPress={() => ask(wipe)}
        />
      ))}
    </Section>
  );
}
