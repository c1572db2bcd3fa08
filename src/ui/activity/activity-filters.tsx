import { type ReactNode, useMemo, useState } from 'react';
import type { ActivitySearch } from '../../app/fixing/activity';
import { CATEGORIES } from '../../model/category';
import { useAppOptions } from '../control/parts/app-options';
import { CATEGORY_NAMES } from '../kit/categories';
import { Column, Inline } from '../kit/layout';
import { type Option, PickerSheet } from '../kit/picker';
import { SearchField } from '../kit/search-field';
import { Segmented } from '../kit/segmented';
import { MenuPill } from './menu-pill';

const CATEGORY_OPTIONS = CATEGORIES.map((value) => ({ value, label: CATEGORY_NAMES[value] }));

interface FilterPillProps<Value extends string> {
  subject: string;
  allLabel: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

function FilterPill<Value extends string>(props: FilterPillProps<Value>) {
  const { subject, allLabel, options, value, onChange } = props;
  const [isOpen, setOpen] = useState(false);
  const withAll = useMemo(
    () => [{ value: null, label: allLabel }, ...options],
    [allLabel, options],
  );
  return (
    <>
      <MenuPill
        subject={subject}
        label={options.find((option) => option.value === value)?.label ?? allLabel}
        tinted={value !== undefined}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <PickerSheet<Value | null>
          title={subject}
          options={withAll}
          value={value ?? null}
          onChange={(chosen) => onChange(chosen ?? undefined)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

interface ActivityFiltersProps {
  isLive: boolean;
  search: ActivitySearch;
  onChange(search: ActivitySearch): void;
  /** Beside the last filter. */
  children: ReactNode;
}

export function ActivityFilters({ isLive, search, onChange, children }: ActivityFiltersProps) {
  const change = (part: ActivitySearch) => onChange({ ...search, ...part });
  const apps = useAppOptions(useMemo(() => (search.appId ? [search.appId] : []), [search.appId]));
  // Only apps that were never seen have a `detail`.
  const seenApps = useMemo(
    () => apps.filter(({ value, detail }) => !detail || value === search.appId),
    [apps, search.appId],
  );
  return (
    <Column>
      <SearchField
        label="Search domains, apps, companies"
        value={search.text ?? ''}
        onChange={(text) => change({ text })}
      />
      <Segmented
        label="Verdict"
        options={[
          { value: 'all', label: 'All' },
          { value: 'blocked', label: isLive ? 'Blocked' : 'Would block' },
          { value: 'allowed', label: isLive ? 'Allowed' : 'Would allow' },
        ]}
        value={search.verdict ?? 'all'}
        onChange={(verdict) => change({ verdict: verdict === 'all' ? undefined : verdict })}
      />
      <Inline gap="xs">
        <FilterPill
          subject="App"
          allLabel="All apps"
          options={seenApps}
          value={search.appId}
          onChange={(appId) => change({ appId })}
        />
        <FilterPill
          subject="Category"
          allLabel="All categories"
          options={CATEGORY_OPTIONS}
          value={search.category}
          onChange={(category) => change({ category })}
        />
        {children}
      </Inline>
    </Column>
  );
}
