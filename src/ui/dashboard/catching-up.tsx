import { ProgressBar } from '../kit/bars';
import { Section } from '../kit/section';
import { Text } from '../kit/text';
import { useAppState } from '../shell/app-context';

/** Shown while a long log is being read. */
export function CatchingUp() {
  const share = useAppState(({ catchUpShare }) => catchUpShare);
  if (share === null) return null;
  return (
    <Section padded>
      <Text variant="subhead">Catching up on what the filter recorded…</Text>
      <ProgressBar label="Catching up" fraction={share} />
    </Section>
  );
}
