import { useMemo, useState } from 'react';
import type { ListFile } from '../../../app/control/groups';
import { messageOf } from '../../../model/errors';
import { countOf, formatCount } from '../../../model/quantities';
import { type GroupEntry, readGroupEntries } from '../../../policy/group-entries';
import { Chip } from '../../kit/chip';
import { Field } from '../../kit/field';
import { GroupedList } from '../../kit/grouped-list';
import { Headline } from '../../kit/headline';
import { Inline } from '../../kit/layout';
import { Notice } from '../../kit/notice';
import { Row } from '../../kit/row';
import { Section } from '../../kit/section';
import { SheetFrame } from '../../kit/sheet';
import { SPACE } from '../../theme';

const LONGEST_SHOWN = 260;

function previewOf(text: string, present: readonly string[]) {
  let entries: GroupEntry[] = [];
  let problem: string | undefined;
  try {
    entries = readGroupEntries(text, present);
  } catch (error) {
    problem = messageOf(error);
  }
  const keyed = entries.map((entry, position) => ({ ...entry, key: String(position) }));
  const ofKind = (kind: GroupEntry['kind']) => keyed.filter((entry) => entry.kind === kind);
  const [added, duplicates, invalid] = [ofKind('new'), ofKind('duplicate'), ofKind('invalid')];
  const sections = [
    { title: 'Invalid', items: invalid },
    { title: 'New', items: added },
    { title: 'Duplicates', items: duplicates },
  ];
  return { added, duplicates, invalid, sections, problem };
}

interface AddDomainsSheetProps {
  /** Without one, the user types or pastes. */
  file?: ListFile;
  present: readonly string[];
  onAdd(domains: string[]): void;
  onClose(): void;
}

export function AddDomainsSheet({ file, present, onAdd, onClose }: AddDomainsSheetProps) {
  const [typed, setTyped] = useState('');
  const text = file?.text ?? typed;
  const { added, duplicates, invalid, sections, problem } = useMemo(
    () => previewOf(text, present),
    [text, present],
  );
  const add = () => {
    onClose();
    onAdd(added.map((entry) => entry.text));
  };
  const source = file ? (
    <Headline
      title={text.trim() ? `${countOf(added.length, 'new domain')} found` : 'This file is empty'}
      detail={file.name}
    />
  ) : (
    <Section footer="One a line, or separated by commas or spaces. Lines from a hosts file and ||domain^ rules work too.">
      <Field
        multiline
        autoFocus
        kind="domain"
        label="Domains"
        placeholder="example.com"
        value={typed}
        onChangeText={setTyped}
      />
    </Section>
  );
  const tally = text.trim() !== '' && (
    <Inline>
      <Chip tone="green" label={`${formatCount(added.length)} new`} />
      <Chip label={countOf(duplicates.length, 'duplicate')} />
      <Chip
        tone={invalid.length > 0 ? 'red' : 'gray'}
        label={`${formatCount(invalid.length)} invalid`}
      />
    </Inline>
  );
  return (
    <SheetFrame
      title="Add Domains"
      edited={typed.trim() !== ''}
      action={{ label: 'Add', disabled: added.length === 0, onPress: add }}
      onClose={onClose}
    >
      <GroupedList
        paddingTop={SPACE.sm}
        header={
          <>
            {source}
            {problem ? (
              <Notice kind="error" title="This list cannot be added" message={problem} />
            ) : (
              tally
            )}
          </>
        }
        sections={sections}
        keyOf={({ key }) => key}
        renderItem={(entry) => (
          <Row
            dense
            title={entry.text.slice(0, LONGEST_SHOWN)}
            subtitle={
              entry.kind === 'invalid'
                ? `Line ${formatCount(entry.line)}: ${entry.problem}`
                : undefined
            }
          />
        )}
      />
    </SheetFrame>
  );
}
