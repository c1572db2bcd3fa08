import { useMemo } from 'react';
import { indexBy } from '../../catalog/index-by';
import { KNOWN_TO_BREAK_APPS } from '../../catalog/needed';
import { neededKindOf } from '../../insights/needed';
import type { AppDomain } from '../../model/setup';
import { markNotNeeded } from '../../policy/edits/apps';
import { SmallButton } from '../kit/button';
import type { ListSection } from '../kit/grouped-list';
import { Headline } from '../kit/headline';
import { ListScreen } from '../kit/list-screen';
import { Row } from '../kit/row';
import { useEdit } from '../shell/actions';
import { useAppState } from '../shell/app-context';
import { AppRow, useAppName } from '../traffic/rows';

type Entry = AppDomain | { title: string; subtitle?: string; disabled?: boolean };

const sectionsOf = (learned: AppDomain[]): ListSection<Entry>[] => [
  {
    title: 'Learned on this iPhone',
    items: learned.length > 0 ? learned : [{ title: 'None so far', disabled: true }],
    footer:
      'When an app keeps trying a blocked domain and reaches nothing else for a minute, that app gets the domain back. Never for advertising, fingerprinting or the Top 50.',
  },
  {
    title: 'Known to break apps',
    items: [...indexBy(KNOWN_TO_BREAK_APPS, ({ why }) => [why])].map(([why, needed]) => ({
      title: why,
      subtitle: needed.map(({ domain }) => domain).join(', '),
    })),
    footer: 'In browsers the lists still block these. You can also block any of them yourself.',
  },
];

function LearnedRow({ appId, domain }: AppDomain) {
  const edit = useEdit();
  const name = useAppName(appId);
  return (
    <AppRow
      appId={appId}
      subtitle={domain}
      accessory={
        <SmallButton
          label="Not needed"
          spokenLabel={`${domain} is not needed by ${name}`}
          onPress={() => edit(markNotNeeded({ appId, domain }), `The lists block ${domain} again`)}
        />
      }
    />
  );
}

export function NeededDomainsScreen() {
  const learned = useAppState((state) =>
    state.findings.learnedNeeded.filter(
      ({ appId, domain }) => neededKindOf(state, appId, domain) === 'learned',
    ),
  );
  const sections = useMemo(() => sectionsOf(learned), [learned]);
  return (
    <ListScreen
      title="Needed Domains"
      header={
        <Headline
          title="No list blocks what apps need"
          detail="Each app’s own domains are spared, and so are the ones below."
        />
      }
      sections={sections}
      keyOf={(entry) => ('appId' in entry ? `${entry.appId} ${entry.domain}` : entry.title)}
      renderItem={(entry) => ('appId' in entry ? <LearnedRow {...entry} /> : <Row {...entry} />)}
    />
  );
}
