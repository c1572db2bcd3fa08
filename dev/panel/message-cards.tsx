import { QueryClient, useQuery } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import ky from 'ky';
import Bell from 'lucide-react-native/icons/bell';
import Mail from 'lucide-react-native/icons/mail';
import type { Mail as SentMail } from '../../src/app/account/feedback';
import { SECOND, wallClockDate } from '../../src/model/time';
import { useDevice, usePhoneState } from '../browser/device-context';
import { Card } from './controls';

const inboxClient = new QueryClient();

interface Message {
  title: string;
  body: string;
  note?: string;
}

/** Takes messages oldest first, and shows the newest on top. */
function Messages({ messages, empty }: { messages: Message[]; empty: string }) {
  if (messages.length === 0) return <p>{empty}</p>;
  const numbered = messages.map((message, number) => ({ ...message, number }));
  return (
    <ul className="messages">
      {numbered.reverse().map(({ number, title, body, note }) => (
        <li key={number}>
          <small>{note}</small>
          <strong>{title}</strong>
          <p>{body}</p>
        </li>
      ))}
    </ul>
  );
}

export function NotificationsCard() {
  const { clock } = useDevice().phone;
  const { notifications, notificationConsent } = usePhoneState();
  return (
    <Card title="Notifications" icon={Bell} tone="red">
      <Messages
        empty={
          notificationConsent === 'granted'
            ? 'None yet.'
            : 'The app has no permission to notify yet.'
        }
        messages={notifications.map(({ at, from, ...notice }) => ({
          ...notice,
          note: `${from}, ${format(wallClockDate(clock, at), 'EEE HH:mm')}`,
        }))}
      />
    </Card>
  );
}

type Letter = Pick<SentMail, 'subject' | 'text'>;

const asMessage =
  (note: string) =>
  ({ subject, text }: Letter): Message => ({ title: subject, body: text, note });

export function MailCard({ address }: { address: string }) {
  const { composedMails } = usePhoneState();
  const { data = [], isError } = useQuery(
    {
      queryKey: [address],
      queryFn: () => ky(address).json<Letter[]>(),
      refetchInterval: 2 * SECOND,
      networkMode: 'always',
    },
    inboxClient,
  );
  return (
    <Card title="Developer’s mailbox" icon={Mail} tone="teal">
      <Messages
        empty={
          isError
            ? 'The local inbox does not answer. Reload the page.'
            : 'Feedback from the app arrives here.'
        }
        messages={[...data.map(asMessage('relay')), ...composedMails.map(asMessage('mail app'))]}
      />
    </Card>
  );
}
