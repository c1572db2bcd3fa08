import { useMemo } from 'react';
import { type CompanyTotal, listCompanies } from '../../history/queries/dashboard';
import { countOf } from '../../model/quantities';
import { Avatar } from '../kit/avatar';
import { SplitBar } from '../kit/bars';
import { categoryParts } from '../kit/categories';
import { Chip } from '../kit/chip';
import { Headline } from '../kit/headline';
import { ListScreen } from '../kit/list-screen';
import { Row } from '../kit/row';
import { Section } from '../kit/section';
import { type ScreenProps, useStack } from '../navigation/routes';
import { useAnswer } from '../shell/answers';
import { useScope } from '../shell/app-context';
import { NoTraffic } from '../traffic/no-traffic';
import { usePeriod } from '../traffic/range';
import { useSteadyOrder } from '../traffic/steady-order';
import { companyNameOf, facts } from '../traffic/words';
import { useCompanyBlock } from './company-block';

const TOP_COMPANIES = 5;

const idOf = ({ companyId }: CompanyTotal) => companyId;

interface CompanyRowProps {
  company: CompanyTotal;
  /** The most contacted company, whose bar fills its row. */
  top?: CompanyTotal;
  days?: number;
}

function CompanyRow({ company, top = company, days }: CompanyRowProps) {
  const { companyId, contacts, appCount, byCategory } = company;
  const stack = useStack();
  const block = useCompanyBlock(companyId);
  const name = companyNameOf(companyId);
  return (
    <Row
      title={name}
      subtitle={facts(countOf(contacts, 'contact'), countOf(appCount, 'app'))}
      leading={<Avatar round name={name} />}
      badge={block && <Chip label="Blocked" tone="red" />}
      onPress={() => stack.navigate('CompanyDetail', { companyId, days })}
    >
      <SplitBar parts={categoryParts(byCategory)} fraction={contacts / top.contacts} />
    </Row>
  );
}

export function TopCompanies({ companies, days }: { companies: CompanyTotal[]; days: number }) {
  const stack = useStack();
  if (companies.length === 0) return null;
  const showAll = { label: 'Show all', onPress: () => stack.navigate('Companies', { days }) };
  return (
    <Section title="Top companies" action={companies.length > TOP_COMPANIES ? showAll : undefined}>
      {companies.slice(0, TOP_COMPANIES).map((company) => (
        <CompanyRow key={idOf(company)} company={company} top={companies[0]} days={days} />
      ))}
    </Section>
  );
}

export function CompaniesScreen({ route }: ScreenProps<'Companies'>) {
  const { days } = route.params;
  const scope = useScope(days);
  const period = usePeriod(scope);
  const answer = useAnswer(['companies', scope], (history) => listCompanies(history, scope));
  const { items, sortButton } = useSteadyOrder(answer.data, idOf, answer);
  const contacted = countOf(items.length, 'company', 'companies');
  const sections = useMemo(() => [{ items }], [items]);
  return (
    <ListScreen
      title="Companies"
      actions={sortButton}
      header={items.length > 0 && <Headline title={`Your apps contacted ${contacted} ${period}`} />}
      sections={sections}
      keyOf={idOf}
      renderItem={(company) => <CompanyRow company={company} top={answer.data?.[0]} days={days} />}
      empty={<NoTraffic scope={scope} answer={answer} />}
    />
  );
}
