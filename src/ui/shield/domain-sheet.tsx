import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { seenHosts } from '../../history/queries/seen';
import { messageOf } from '../../model/errors';
import { domainSchema } from '../../model/host';
import type { Edit } from '../../policy/edits/edit';
import { FormField } from '../kit/field';
import { Row } from '../kit/row';
import { Section } from '../kit/section';
import { Sheet } from '../kit/sheet';
import { useAnswer } from '../shell/answers';
import { useApp } from '../shell/app-context';

const formSchema = z.object({ domain: domainSchema });
const MOST_SUGGESTIONS = 5;
const SHORTEST_QUERY = 2;

function Suggestions({ typed, onChoose }: { typed: string; onChoose(host: string): void }) {
  const { data = [] } = useAnswer(['hostSuggestions', typed], (history) =>
    seenHosts(history, typed, MOST_SUGGESTIONS),
  );
  const hosts = data.filter((host) => host !== typed).sort();
  if (hosts.length === 0) return null;
  return (
    <Section title="Seen on this iPhone">
      {hosts.map((host) => (
        <Row key={host} kind="action" title={host} onPress={() => onChoose(host)} />
      ))}
    </Section>
  );
}

interface DomainSheetProps {
  title: string;
  editFor(domain: string): Edit;
  /** Asked once the domain is known to be valid and new. */
  confirm?(domain: string): Promise<boolean>;
  onClose(): void;
  /** Further choices, below the field. */
  children?: ReactNode;
}

/** Asks for one domain, and saves the edit that it leads to. */
export function DomainSheet({ title, editFor, confirm, onClose, children }: DomainSheetProps) {
  const app = useApp();
  const { control, formState, handleSubmit, setError, setValue } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { domain: '' },
  });
  const typed = useWatch({ control, name: 'domain' }).trim();
  const save = handleSubmit(async ({ domain }) => {
    const change = editFor(domain);
    try {
      // A dry run, so that a duplicate is refused before the user is asked anything.
      change(app.state.setup);
      if (confirm && !(await confirm(domain))) return;
      await app.edit(change);
      onClose();
    } catch (error) {
      setError('domain', { message: messageOf(error) });
    }
  });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      edited={typed !== ''}
      action={{ label: 'Save', onPress: save, disabled: formState.isSubmitting }}
    >
      <Section footer="Its subdomains are included.">
        <FormField
          control={control}
          name="domain"
          label="Domain"
          kind="domain"
          placeholder="example.com"
          autoFocus
          enterKeyHint="done"
          onSubmitEditing={() => save()}
        />
      </Section>
      {children}
      {typed.length >= SHORTEST_QUERY && (
        <Suggestions
          typed={typed}
          onChoose={(host) => setValue('domain', host, { shouldValidate: true })}
        />
      )}
    </Sheet>
  );
}
