import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { proposeTravel, startTravel, type TravelProposal } from '../../../app/control/travel';
import { travelDraftOf, travelDraftSchema } from '../../../policy/drafts/travel';
import { hasPaidFeatures } from '../../../policy/tiers';
import { ProgressBar } from '../../kit/bars';
import { Button } from '../../kit/button';
import { Column } from '../../kit/layout';
import { useLeaveGuard } from '../../kit/leave-guard';
import { Screen } from '../../kit/screen';
import { ErrorState, LoadingState } from '../../kit/states';
import { useAttempt } from '../../shell/actions';
import { useApp } from '../../shell/app-context';
import { useDraft } from '../parts/draft';
import { SparedServices } from '../parts/spared-services';
import { AppsStep, CapStep, ReviewStep } from './steps';

const TITLE = 'Travel Setup';
const STEPS = [AppsStep, CapStep, ReviewStep];

function Guide({ proposal }: { proposal: TravelProposal }) {
  const app = useApp();
  const attempt = useAttempt();
  const [position, setPosition] = useState(0);
  const { form, ...draft } = useDraft(
    () => {
      const { setup, tier, moment } = app.state;
      return travelDraftOf(setup, {
        appIds: proposal.proposedAppIds,
        hasCap: hasPaidFeatures(tier),
        today: moment.day,
      });
    },
    () => travelDraftSchema,
  );
  const leave = useLeaveGuard(form.formState.isDirty);
  const Step = STEPS[position] ?? ReviewStep;
  const advance = () => setPosition(position + 1);
  const turnOn = form.handleSubmit(async (plan) => {
    if (await attempt(() => startTravel(app, plan))) leave();
  });
  return (
    <Screen key={position} title={TITLE}>
      <ProgressBar
        label={`Step ${position + 1} of ${STEPS.length}`}
        fraction={(position + 1) / STEPS.length}
      />
      <Step proposal={proposal} {...draft} />
      <Column gap="xs">
        {Step === ReviewStep ? (
          <Button label="Turn on" busy={form.formState.isSubmitting} onPress={turnOn} />
        ) : (
          <Button
            label="Continue"
            onPress={Step === CapStep ? form.handleSubmit(advance) : advance}
          />
        )}
        {position > 0 && (
          <Button variant="plain" label="Previous step" onPress={() => setPosition(position - 1)} />
        )}
      </Column>
      {Step === CapStep && draft.values.hasCap && <SparedServices />}
    </Screen>
  );
}

export function TravelSetupScreen() {
  const app = useApp();
  // Asked once, so that the proposal stands still while it is read.
  const {
    data: proposal,
    error,
    refetch,
  } = useQuery({
    queryKey: ['travel-proposal'],
    queryFn: () => proposeTravel(app),
    gcTime: 0,
  });
  if (proposal) return <Guide proposal={proposal} />;
  return (
    <Screen title={TITLE}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
    </Screen>
  );
}
