import { useState, useTransition } from 'react';
import { enableFilter, finishOnboarding } from '../../app/onboarding';
import type { FilterPermission } from '../../app/ports';
import { Button } from '../kit/button';
import { Page } from '../kit/screen';
import { Text } from '../kit/text';
import { useAttempt } from '../shell/actions';
import { useApp } from '../shell/app-context';
import { CannotFilterPitch, GrantedPitch, RefusedPitch, WelcomePitch } from './pitches';

export function Onboarding() {
  const app = useApp();
  const attempt = useAttempt();
  const [isAsking, startAsking] = useTransition();
  const [answer, setAnswer] = useState<FilterPermission | null>(null);
  const ask = () =>
    startAsking(async () => {
      const wasAnswered = await attempt(async () => setAnswer(await enableFilter(app)));
      if (!wasAnswered) setAnswer('off');
    });

  if (answer === null) {
    return (
      <Page
        footer={
          <>
            <Text variant="footnote" color="secondary" centered>
              iOS will ask to let this app filter network content.
            </Text>
            <Button label="Turn on filtering" busy={isAsking} onPress={ask} />
          </>
        }
      >
        <WelcomePitch />
      </Page>
    );
  }
  const canRetry = answer === 'off' || answer === 'refused';
  return (
    <Page
      footer={
        <>
          {canRetry && <Button label="Try again" busy={isAsking} onPress={ask} />}
          <Button
            label="Continue"
            variant={canRetry ? 'plain' : 'filled'}
            onPress={() => attempt(() => finishOnboarding(app))}
          />
        </>
      }
    >
      {answer === 'on' && <GrantedPitch />}
      {answer === 'unsupported' && <CannotFilterPitch inFull />}
      {canRetry && <RefusedPitch />}
    </Page>
  );
}
