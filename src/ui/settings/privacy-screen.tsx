import Bug from 'lucide-react-native/icons/bug';
import Download from 'lucide-react-native/icons/download';
import Mail from 'lucide-react-native/icons/mail';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { Headline } from '../kit/headline';
import { Row } from '../kit/row';
import { Screen } from '../kit/screen';
import { Section } from '../kit/section';
import { SwitchRow } from '../kit/toggle';
import { useAttempt } from '../shell/actions';
import { useApp, useAppState } from '../shell/app-context';

function CrashReportsSection() {
  const app = useApp();
  const attempt = useAttempt();
  return (
    <Section footer="When the app fails, it tells the developer where in its code, through Sentry. A report holds no domain, address, Wi-Fi name or other app, and no id of you or this iPhone.">
      <SwitchRow
        title="Send crash reports"
        icon={Bug}
        tone="red"
        value={useAppState(({ install }) => install.sendsCrashReports)}
        onChange={(sendsCrashReports) => attempt(() => app.changeInstall({ sendsCrashReports }))}
      />
    </Section>
  );
}

export function PrivacyScreen() {
  const { lists, productId, feedbackMailbox, sentryDsn } = useApp().ports.config;
  return (
    <Screen title="Privacy">
      <Headline
        title="Your activity never leaves this iPhone"
        detail="There is no account and no VPN. The filter notes which app contacts which domain, and how much data moves. It keeps nothing of what is sent."
      />
      {(lists || productId || feedbackMailbox) && (
        <Section
          title="When the app goes online"
          footer="Like any server, these see the internet address that you connect from."
        >
          {lists && (
            <Row
              title="Community lists"
              subtitle="Fetched whole, as signed public files, once you turn them on."
              icon={Download}
              tone="green"
            />
          )}
          {productId && (
            <Row
              title="App Store"
              subtitle="For the price of Pro, and whether you have bought it."
              icon={ShoppingBag}
              tone="indigo"
            />
          )}
          {feedbackMailbox && (
            <Row
              title="Feedback"
              subtitle="What you write and the app’s version, when you send it."
              icon={Mail}
            />
          )}
        </Section>
      )}
      {sentryDsn && <CrashReportsSection />}
    </Screen>
  );
}
