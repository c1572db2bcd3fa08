import { useQuery } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { Linking } from 'react-native';
import { type Credit, type Licences, textOfNotice } from '../../model/licences';
import { Headline } from '../kit/headline';
import { ListScreen } from '../kit/list-screen';
import { Row } from '../kit/row';
import { Screen } from '../kit/screen';
import { SearchField } from '../kit/search-field';
import { Section } from '../kit/section';
import { EmptyState, ErrorState, LoadingState } from '../kit/states';
import { Text } from '../kit/text';
import type { ScreenProps } from '../navigation/routes';
import { useAttempt } from '../shell/actions';

/** The notices are long, so they are loaded only for these screens. */
const useLicences = () =>
  useQuery<Licences>({
    queryKey: ['licences'],
    queryFn: async () => (await import('../../../generated/licences.json')).default,
    staleTime: Number.POSITIVE_INFINITY,
  });

function NoCredits() {
  const { isPending, error, refetch } = useLicences();
  if (isPending) return <LoadingState />;
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  return <EmptyState icon={SearchX} title="No results" message="Try another name or licence." />;
}

export function LicencesScreen({ navigation }: ScreenProps<'Licences'>) {
  const licences = useLicences().data;
  const [query, setQuery] = useState('');
  const sections = useMemo(() => {
    const matches = ({ name, licence }: Credit) =>
      `${name} ${licence}`.toLowerCase().includes(query.trim().toLowerCase());
    return [
      { title: 'Data', items: licences?.data.filter(matches) ?? [] },
      { title: 'Software', items: licences?.software.filter(matches) ?? [] },
    ];
  }, [licences, query]);
  return (
    <ListScreen
      title="Licences"
      header={<SearchField label="Search" value={query} onChange={setQuery} />}
      sections={sections}
      keyOf={({ name }) => name}
      renderItem={({ name, licence }) => (
        <Row
          title={name}
          subtitle={licence}
          onPress={() => navigation.navigate('Licence', { name })}
        />
      )}
      empty={<NoCredits />}
    />
  );
}

export function LicenceScreen({ route }: ScreenProps<'Licence'>) {
  const attempt = useAttempt();
  const { data = [], software = [], paragraphs = [] } = useLicences().data ?? {};
  const credit = [...data, ...software].find(({ name }) => name === route.params.name);
  if (!credit) {
    return (
      <Screen title="Licence">
        <NoCredits />
      </Screen>
    );
  }
  const { address } = credit;
  return (
    <Screen title="Licence">
      <Headline title={credit.name} detail={credit.note} />
      <Section>
        <Row title="Licence" value={credit.licence} />
        {address && (
          <Row
            title="Open its website"
            kind="action"
            onPress={() => attempt(() => Linking.openURL(address))}
          />
        )}
      </Section>
      {credit.notices.map((notice) => (
        <Section key={notice.join()} padded>
          <Text variant="footnote" selectable>
            {textOfNotice(notice, paragraphs)}
          </Text>
        </Section>
      ))}
    </Screen>
  );
}
