import { zodResolver } from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import { useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import {
  type ComposeOutcome,
  composeFeedback,
  loadDraft,
  type RelayOutcome,
  saveDraft,
  sendFeedback,
} from '../../app/account/feedback';
import { feedbackSchema, MAX_MESSAGE_LENGTH, TOPIC_NAMES, TOPICS } from '../../model/feedback';
import { Button } from '../kit/button';
import { FormField } from '../kit/field';
import { Column } from '../kit/layout';
import { Notice } from '../kit/notice';
import { Screen } from '../kit/screen';
import { Section } from '../kit/section';
import { Segmented } from '../kit/segmented';
import { useToast } from '../kit/toast';
import type { ScreenProps } from '../navigation/routes';
import { useAttempt } from '../shell/actions';
import { useApp } from '../shell/app-context';

/** Above what can be sent, so that a long paste meets an error and is not silently cut to fit. */
const MAX_DRAFT_LENGTH = 2 * MAX_MESSAGE_LENGTH;

const TOPIC_OPTIONS = TOPICS.map((value) => ({ value, label: TOPIC_NAMES[value] }));

const PROMPTS = {
  problem: 'What did you do, and what happened?',
  idea: 'What would make the app better?',
  question: 'What would you like to know?',
};

const FAILURES = {
  unreachable: 'The server cannot be reached. Check your connection.',
  tooMany: 'Too many messages came from your network. Try again later.',
  refused: 'The server could not pass it on. Try again later.',
  noMailApp: 'No mail app is set up on this iPhone.',
};

export function FeedbackScreen({ navigation }: ScreenProps<'Feedback'>) {
  const { ports } = useApp();
  const { relayAddress, feedbackMailbox } = ports.config;
  const attempt = useAttempt();
  const toast = useToast();
  const [failure, setFailure] = useState<keyof typeof FAILURES | null>(null);
  const [defaultValues] = useState(() => loadDraft(ports));
  const { control, handleSubmit, getValues, subscribe, formState } = useForm({
    resolver: zodResolver(feedbackSchema),
    defaultValues,
  });
  const topic = useController({ control, name: 'topic' }).field;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        // Submitting calls this too, without a name, and must not bring a sent draft back.
        callback: ({ name, values }) => name && saveDraft(ports, values),
      }),
    [subscribe, ports],
  );

  const deliver = (send: () => Promise<RelayOutcome | ComposeOutcome>) =>
    attempt(async () => {
      setFailure(null);
      const outcome = await send();
      if (outcome === 'unknown') return;
      if (outcome !== 'sent') return setFailure(outcome);
      toast('Message sent. Thank you.');
      if (navigation.isFocused()) navigation.goBack();
    });
  const submit = handleSubmit((feedback) => deliver(() => sendFeedback(ports, feedback)));
  const compose = () =>
    feedbackMailbox && deliver(() => composeFeedback(ports, feedbackMailbox, getValues()));
  const fallback = { label: 'Send it by mail instead', onPress: compose };
  const fieldProps = { control, readOnly: formState.isSubmitting, maxLength: MAX_DRAFT_LENGTH };

  return (
    <Screen title="Feedback">
      <Segmented
        label="Topic"
        options={TOPIC_OPTIONS}
        value={topic.value}
        onChange={topic.onChange}
      />
      <Section
        footer={`Goes to ${feedbackMailbox} with the app’s version. Nothing about your traffic or rules is attached.`}
      >
        <FormField
          {...fieldProps}
          name="message"
          label="Message"
          placeholder={PROMPTS[topic.value]}
          multiline
        />
        <FormField
          {...fieldProps}
          name="replyTo"
          label="Your email, for a reply"
          placeholder="Optional"
          kind="email"
        />
      </Section>
      {failure && (
        <Notice
          kind="error"
          title="Not sent. Your draft is kept."
          message={FAILURES[failure]}
          action={failure === 'noMailApp' ? undefined : fallback}
        />
      )}
      <Column gap="sm">
        {relayAddress && <Button label="Send" busy={formState.isSubmitting} onPress={submit} />}
        <Button
          label="Use your mail app"
          icon={Mail}
          variant={relayAddress ? 'plain' : 'filled'}
          disabled={formState.isSubmitting}
          onPress={compose}
        />
      </Column>
    </Screen>
  );
}
