import { composeAsync, isAvailableAsync, MailComposerStatus } from 'expo-mail-composer';
import { Linking } from 'react-native';
import type { ComposeOutcome, Mail } from '../app/account/feedback';

/** The composer needs an account in Apple's Mail. A link reaches any other mail app. */
export async function composeMail({ to, subject, text }: Mail): Promise<ComposeOutcome> {
  if (await isAvailableAsync()) {
    const { status } = await composeAsync({ recipients: [to], subject, body: text });
    return status === MailComposerStatus.SENT ? 'sent' : 'unknown';
  }
  const link = `mailto:${to}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(text)}`;
  return Linking.openURL(link).then(
    () => 'unknown',
    () => 'noMailApp',
  );
}
