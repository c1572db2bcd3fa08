import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { ANY_APP, type Question, verdictNow } from '../../app/fixing/verdicts';
import { lookUp } from '../../catalog/companies';
import { explain } from '../../insights/explain';
import { domainSchema } from '../../model/host';
import { useAppOptions } from '../control/parts/app-options';
import { Avatar, IconTile } from '../kit/avatar';
import { Button } from '../kit/button';
import { CategoryChip } from '../kit/chip';
import { FormField } from '../kit/field';
import { Headline } from '../kit/headline';
import { PickerRow } from '../kit/picker';
import { Row } from '../kit/row';
import { Screen } from '../kit/screen';
import { Padded, Section } from '../kit/section';
import type { ScreenProps } from '../navigation/routes';
import { useAppState } from '../shell/app-context';
import { Remedies } from './remedies';
import { lookOf } from './verdict-look';

const resolver = zodResolver(z.object({ domain: domainSchema }));

function Answer({ question }: { question: Question & { host: string } }) {
  const setup = useAppState((state) => state.setup);
  const verdict = useAppState((state) => verdictNow(state, question));
  const { icon, tone, wouldBe } = lookOf(verdict);
  const known = lookUp(question.host);
  return (
    <>
      <Section title={question.host}>
        <Padded>
          <Headline
            leading={<IconTile icon={icon} tone={tone} size={44} />}
            title={wouldBe}
            detail={explain(setup, question.appId, verdict).sentence}
          />
        </Padded>
        {known && (
          <Row
            leading={<Avatar round name={known.company.name} size={30} />}
            title={known.company.name}
            badge={known.category && <CategoryChip category={known.category} />}
          />
        )}
      </Section>
      <Remedies question={question} />
    </>
  );
}

export function CheckDomainScreen({ route }: ScreenProps<'CheckDomain'>) {
  const networks = useAppState(({ setup }) => setup.networks);
  const apps = useAppOptions();
  const appOptions = useMemo(() => [{ value: ANY_APP, label: 'Any app' }, ...apps], [apps]);
  const [appId, setAppId] = useState(route.params?.appId ?? ANY_APP);
  const [networkId, setNetworkId] = useState<string | null>(null);

  const { control, handleSubmit } = useForm({ resolver, defaultValues: { domain: '' } });
  const typed = useWatch({ control, name: 'domain' });
  const [checked, setChecked] = useState<{ typed: string; host: string }>();
  const check = handleSubmit(({ domain }) => {
    Keyboard.dismiss();
    setChecked({ typed, host: domain });
  });

  return (
    <Screen title="Check a Domain">
      <Section footer="The answer comes from your rules as they are now. Nothing is contacted.">
        <FormField
          control={control}
          name="domain"
          label="Domain"
          kind="domain"
          placeholder="ads.example.com"
          returnKeyType="search"
          onSubmitEditing={() => check()}
        />
        <PickerRow<string> title="App" options={appOptions} value={appId} onChange={setAppId} />
        <PickerRow<string | null>
          title="Network"
          options={[
            { value: null, label: 'Current network' },
            ...networks.map(({ id, label }) => ({ value: id, label })),
          ]}
          value={networkId}
          onChange={setNetworkId}
        />
      </Section>
      {checked?.typed === typed ? (
        <Answer question={{ appId, host: checked.host, networkId }} />
      ) : (
        <Button label="Check" onPress={check} />
      )}
    </Screen>
  );
}
