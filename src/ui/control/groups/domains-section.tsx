import { useQuery } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { type ListFile, openListFile, seenDomains } from '../../../app/control/groups';
import { messageOf } from '../../../model/errors';
import { countOf } from '../../../model/quantities';
import { DeletableRow } from '../../kit/deletable-row';
import { FieldError } from '../../kit/field';
import { GroupedList } from '../../kit/grouped-list';
import { MultiPickerSheet } from '../../kit/picker';
import { Row } from '../../kit/row';
import { SearchField } from '../../kit/search-field';
import { Section } from '../../kit/section';
import { SheetFrame } from '../../kit/sheet';
import { EmptyState } from '../../kit/states';
import { useAttempt } from '../../shell/actions';
import { useApp } from '../../shell/app-context';
import { AddDomainsSheet } from './add-domains-sheet';

const MOST_LISTED = 4;

interface DomainsProps {
  domains: string[];
  onChange(domains: string[]): void;
}

function DomainRow({ domain, domains, onChange }: DomainsProps & { domain: string }) {
  const remove = () => onChange(domains.filter((other) => other !== domain));
  return <DeletableRow dense title={domain} onDelete={remove} />;
}

function AllDomainsSheet({ onClose, ...list }: DomainsProps & { onClose(): void }) {
  const [query, setQuery] = useState('');
  const sought = query.trim().toLowerCase();
  const sections = useMemo(
    () => [{ items: list.domains.filter((domain) => domain.includes(sought)).sort() }],
    [list.domains, sought],
  );
  return (
    <SheetFrame title={countOf(list.domains.length, 'Domain')} closeLabel="Close" onClose={onClose}>
      <GroupedList
        header={<SearchField label="Search" value={query} onChange={setQuery} />}
        sections={sections}
        keyOf={(domain) => domain}
        renderItem={(domain) => <DomainRow domain={domain} {...list} />}
        empty={
          <EmptyState
            icon={SearchX}
            title="No results"
            message="No domain in this group matches."
          />
        }
      />
    </SheetFrame>
  );
}

function SeenDomainsSheet({ domains, ...sheet }: DomainsProps & { onClose(): void }) {
  const app = useApp();
  // Asked once, so that the rows keep their places while traffic arrives.
  const { data: seen, error } = useQuery({
    queryKey: ['seen-domains'],
    queryFn: () => seenDomains(app),
    gcTime: 0,
  });
  const options = useMemo(() => {
    const present = new Set(domains);
    return (seen ?? []).flatMap((value) => (present.has(value) ? [] : { value, label: value }));
  }, [seen, domains]);
  const whyNone = seen ? 'Domains appear here once your apps contact them.' : 'Loading…';
  return (
    <MultiPickerSheet
      {...sheet}
      title="Seen Domains"
      options={options}
      values={[]}
      emptyMessage={error ? messageOf(error) : whyNone}
    />
  );
}

export function DomainsSection({ error, ...list }: DomainsProps & { error?: string }) {
  const { domains, onChange } = list;
  const app = useApp();
  const attempt = useAttempt();
  const [sheet, setSheet] = useState<'all' | 'seen' | { file?: ListFile }>();
  const close = () => setSheet(undefined);
  const add = (added: string[]) => onChange([...added, ...domains]);
  const openFile = async () => {
    const file = await openListFile(app);
    if (file) setSheet({ file });
  };
  return (
    <>
      {domains.length > 0 && (
        <Section title="Domains" footer="Each covers its subdomains too.">
          {domains.slice(0, MOST_LISTED).map((domain) => (
            <DomainRow key={domain} domain={domain} {...list} />
          ))}
          {domains.length > MOST_LISTED && (
            <Row
              title={`All ${countOf(domains.length, 'domain')}`}
              onPress={() => setSheet('all')}
            />
          )}
        </Section>
      )}
      <Section title="Add domains">
        <Row kind="action" title="Type or paste" onPress={() => setSheet({})} />
        <Row kind="action" title="Choose from seen domains" onPress={() => setSheet('seen')} />
        <Row kind="action" title="Open a file" onPress={() => attempt(openFile)} />
        <FieldError message={error} />
      </Section>
      {sheet === 'all' && <AllDomainsSheet {...list} onClose={close} />}
      {sheet === 'seen' && <SeenDomainsSheet domains={domains} onChange={add} onClose={close} />}
      {typeof sheet === 'object' && (
        <AddDomainsSheet file={sheet.file} present={domains} onAdd={add} onClose={close} />
      )}
    </>
  );
}
