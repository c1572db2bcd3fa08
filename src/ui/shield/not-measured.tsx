import { LIVE } from '../../history/scope';
import { Button } from '../kit/button';
import { Headline } from '../kit/headline';
import { useStack } from '../navigation/routes';
import { useAppState } from '../shell/app-context';

const TITLE = 'Not measured yet';

/** Heads a report without tracker contacts. `advice` is for a phone on which the filter runs. */
export function NotMeasured({ advice }: { advice: string }) {
  const stack = useStack();
  const health = useAppState((state) => state.health.kind);
  const isLive = useAppState(({ source }) => source === LIVE);
  if (!isLive)
    return <Headline title={TITLE} detail="The report has no tracker contact to count." />;
  if (health === 'running' || health === 'checking') {
    return <Headline title={TITLE} detail={advice} />;
  }
  if (health !== 'unsupported') {
    return <Headline title={TITLE} detail="Measuring starts once filtering is on." />;
  }
  return (
    <>
      <Headline title={TITLE} detail="An App Privacy Report from this iPhone can be measured." />
      <Button
        variant="tinted"
        label="Import a report"
        onPress={() => stack.navigate('ImportReport')}
      />
    </>
  );
}
