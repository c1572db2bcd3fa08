import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ComponentType, useMemo, useState } from 'react';
import { sum } from '../../model/quantities';
import type { Edit } from '../../policy/edits/edit';
import { HeaderButton } from '../kit/button';
import { DeletableRow } from '../kit/deletable-row';
import type { ListSection } from '../kit/grouped-list';
import { Headline } from '../kit/headline';
import { ListScreen } from '../kit/list-screen';
import { SearchField } from '../kit/search-field';
import { EmptyState } from '../kit/states';
import { useTrailingValue } from '../kit/trailing-value';
import { useEdit } from '../shell/actions';

const MOST_WITHOUT_SEARCH = 10;

export interface ListedRule {
  title: string;
  subtitle?: string;
  removal: Edit;
}

interface RuleListProps {
  title: string;
  headline: { title: string; detail: string };
  empty: { icon: LucideIcon; title: string; message: string; actionLabel: string };
  /** Each with its oldest rule first. They are shown newest first. */
  sections: ListSection<ListedRule>[];
  AddSheet: ComponentType<{ onClose(): void }>;
}

/** A screen of the user's own rules, which can be added, searched and deleted. */
export function RuleList({ title, headline, empty, sections, AddSheet }: RuleListProps) {
  const edit = useEdit();
  const [isAdding, setAdding] = useState(false);
  const [query, setQuery] = useState('');
  const sought = useTrailingValue(query).trim().toLowerCase();
  const count = sum(sections.map(({ items }) => items.length));
  const found = useMemo(
    () =>
      sections.map((section) => ({
        ...section,
        items: section.items.filter((rule) => rule.title.toLowerCase().includes(sought)).reverse(),
      })),
    [sections, sought],
  );
  const add = () => {
    setQuery('');
    setAdding(true);
  };
  const header = count > 0 && (
    <>
      <Headline {...headline} />
      {(count > MOST_WITHOUT_SEARCH || query !== '') && (
        <SearchField label="Search" value={query} onChange={setQuery} />
      )}
    </>
  );
  return (
    <>
      <ListScreen
        title={title}
        actions={<HeaderButton label="Add" icon={Plus} onPress={add} />}
        header={header}
        sections={found}
        keyOf={(rule) => rule.title}
        renderItem={({ removal, ...row }) => (
          <DeletableRow dense {...row} onDelete={() => edit(removal, `Removed ${row.title}`)} />
        )}
        empty={
          count > 0 ? (
            <EmptyState icon={SearchX} title="No results" message="Check the spelling." />
          ) : (
            <EmptyState {...empty} action={{ label: empty.actionLabel, onPress: add }} />
          )
        }
      />
      {isAdding && <AddSheet onClose={() => setAdding(false)} />}
    </>
  );
}
