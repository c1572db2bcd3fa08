import type { FieldErrors } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { type Counted, usedThisPeriod } from '../../../app/control/limits';
import { formatBytes } from '../../../model/quantities';
import { CAP_UNITS, readCap } from '../../../policy/cap';
import { PERIOD_WORDS } from '../../../policy/compile/limits';
import type { AllowanceDraft } from '../../../policy/drafts/limit';
import { Field, FieldError } from '../../kit/field';
import { Notice } from '../../kit/notice';
import { PickerRow } from '../../kit/picker';
import { Row } from '../../kit/row';
import { Section } from '../../kit/section';
import { Segmented } from '../../kit/segmented';
import { useAnswer } from '../../shell/answers';
import { formatDay } from '../../traffic/words';

const UNITS = CAP_UNITS.map((value) => ({ value, label: value }));
const PERIODS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
] as const;
const BILLING_DAYS = Array.from({ length: 31 }, (_, before) => ({
  value: before + 1,
  // Day 0 is the 1st of a month of 31.
  label: formatDay(before, 'do'),
}));
const RESETS = {
  day: 'Resets at midnight.',
  week: 'Resets on Monday.',
  month: 'Resets on the billing day, or on the last day of a shorter month.',
};

interface AllowanceSectionProps extends Pick<Counted, 'scope' | 'targetId'> {
  values: AllowanceDraft;
  errors: FieldErrors<AllowanceDraft>;
  set(change: Partial<AllowanceDraft>): void;
}

/** The cap and its period, with what that period has used already. */
export function AllowanceSection({ values, errors, set, scope, targetId }: AllowanceSectionProps) {
  const { amount, unit, period, resetDay } = values;
  const counted = { scope, targetId, period, resetDay };
  const { data: used = 0 } = useAnswer(['used-this-period', counted], async (_, app) =>
    scope === 'device' || targetId ? usedThisPeriod(app, counted) : 0,
  );
  const soFar = `${formatBytes(used)} used ${PERIOD_WORDS[period].current} already counts.`;
  const cap = readCap(values);
  return (
    <>
      <Section footer={used > 0 ? `${RESETS[period]} The ${soFar}` : RESETS[period]}>
        <Field
          kind="decimal"
          label="Cap"
          placeholder={`Amount in ${unit}`}
          value={amount}
          error={errors.amount?.message}
          onChangeText={(typed) => set({ amount: typed })}
        />
        <Row
          title="Unit"
          accessory={
            <View style={styles.units}>
              <Segmented
                label="Unit"
                options={UNITS}
                value={unit}
                onChange={(chosen) => set({ unit: chosen })}
              />
            </View>
          }
        />
        <Row
          title="Per"
          accessory={
            <View style={styles.periods}>
              <Segmented
                label="Period"
                options={PERIODS}
                value={period}
                onChange={(chosen) => set({ period: chosen })}
              />
            </View>
          }
        />
        <FieldError message={errors.period?.message} />
        {period === 'month' && (
          <PickerRow
            title="Billing Day"
            options={BILLING_DAYS}
            value={resetDay}
            onChange={(day) => set({ resetDay: day })}
          />
        )}
      </Section>
      {'bytes' in cap && used >= cap.bytes && (
        <Notice
          kind="warning"
          title="This cap is already used up"
          message={`Connections are held until ${PERIOD_WORDS[period].next}, unless you raise it.`}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ units: { width: 140 }, periods: { width: 210 } });
