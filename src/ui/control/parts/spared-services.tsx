import { SYSTEM_SERVICES } from '../../../catalog/needed';
import { Row } from '../../kit/row';
import { Section } from '../../kit/section';

/** What lockdown, and caps on the whole phone or a network, leave alone. */
export function SparedServices() {
  return (
    <Section title="Always spared" footer="So are this app and devices on your local network.">
      {SYSTEM_SERVICES.map(({ name, why }) => (
        <Row key={name} title={name} subtitle={why} />
      ))}
    </Section>
  );
}
