import Sparkles from 'lucide-react-native/icons/sparkles';
import { useMemo } from 'react';
import { type AppNews, newsOf } from '../../app/monitor/news';
import { LIVE } from '../../history/scope';
import { countOf, nameSome } from '../../model/quantities';
import { Headline } from '../kit/headline';
import { ListScreen } from '../kit/list-screen';
import { Section } from '../kit/section';
import { EmptyState } from '../kit/states';
import { useStack } from '../navigation/routes';
import { useAnswer } from '../shell/answers';
import { useScope } from '../shell/app-context';
import { NoTraffic } from '../traffic/no-traffic';
import { AppRow } from '../traffic/rows';
import { useSteadyOrder } from '../traffic/steady-order';
import { companyNameOf } from '../traffic/words';

const ON_DASHBOARD = 3;

const idOf = ({ appId }: AppNews) => appId;

function useNews() {
  const scope = useScope();
  const answer = useAnswer(['news', scope], (_, app) => newsOf(app));
  const { items } = useSteadyOrder(answer.data, idOf, answer);
  const title = scope.source === LIVE ? 'New this week' : 'New since the report before';
  return { scope, answer, items, title };
}

function NewsRow({ appId, companyIds }: AppNews) {
  const companies = nameSome(companyIds.map(companyNameOf));
  return <AppRow appId={appId} subtitle={`Began contacting ${companies}`} />;
}

export function News() {
  const stack = useStack();
  const { items, title } = useNews();
  if (items.length === 0) return null;
  const showAll = {
    label: `Show ${countOf(items.length, 'app')}`,
    onPress: () => stack.navigate('News'),
  };
  return (
    <Section title={title} action={items.length > ON_DASHBOARD ? showAll : undefined}>
      {items.slice(0, ON_DASHBOARD).map((news) => (
        <NewsRow key={idOf(news)} {...news} />
      ))}
    </Section>
  );
}

export function NewsScreen() {
  const { scope, answer, items } = useNews();
  const lead = `${countOf(items.length, 'app')} began contacting a tracker company ${scope.source === LIVE ? 'this week' : 'since the report before'}`;
  const sections = useMemo(() => [{ items }], [items]);
  return (
    <ListScreen
      title="New Trackers"
      header={items.length > 0 && <Headline title={lead} />}
      sections={sections}
      keyOf={idOf}
      renderItem={(news) => <NewsRow {...news} />}
      empty={
        answer.isSuccess ? (
          <EmptyState icon={Sparkles} title="Nothing new" message="No app has met a new tracker." />
        ) : (
          <NoTraffic scope={scope} answer={answer} />
        )
      }
    />
  );
}
