import { StyleSheet, View } from 'react-native';
import { canFilter } from '../../app/filter-health';
import type { GradeReport } from '../../app/grades';
import { FULL_SCORE, type Grading, PENALTIES } from '../../insights/grade';
import { TRACKER_CATEGORIES, type TrackerCategory } from '../../model/category';
import { GradeBadge } from '../kit/avatar';
import { Dot } from '../kit/bars';
import { CATEGORY_NAMES } from '../kit/categories';
import { Row } from '../kit/row';
import { Section } from '../kit/section';
import { Text } from '../kit/text';
import { useAppState } from '../shell/app-context';
import { PaidNotice, usePaid } from '../shell/paid';
import { CATEGORY_TONES, SPACE } from '../theme';

function verdictOf({ score, isCapped }: Grading): string {
  if (isCapped) return 'B at best, because it tried to reach a Top 50 tracker.';
  return score === FULL_SCORE
    ? 'No tracker is left unblocked.'
    : 'Each unblocked tracker costs points.';
}

interface TermProps {
  category: TrackerCategory;
  contacted: number;
  unblocked: number;
}

function Term({ category, contacted, unblocked }: TermProps) {
  const standing =
    unblocked > 0 ? `${unblocked} of ${contacted} unblocked` : `${contacted} blocked`;
  return (
    <View accessible style={styles.term}>
      <Dot tone={CATEGORY_TONES[category]} />
      <Text
        variant="footnote"
        style={styles.name}
      >{`${CATEGORY_NAMES[category]}: ${standing}`}</Text>
      <Text variant="footnote" color={unblocked > 0 ? 'red' : 'secondary'}>
        {unblocked > 0 ? `${unblocked} × −${PENALTIES[category]}` : 'no cost'}
      </Text>
    </View>
  );
}

function Arithmetic({ now, withNothingBlocked }: GradeReport) {
  const contacted = withNothingBlocked.unblocked;
  const categories = TRACKER_CATEGORIES.filter((category) => contacted[category] > 0);
  if (categories.length === 0) return null;
  return (
    <View style={styles.terms}>
      {categories.map((category) => (
        <Term
          key={category}
          category={category}
          contacted={contacted[category]}
          unblocked={now.unblocked[category]}
        />
      ))}
    </View>
  );
}

export function GradeCard({ grades }: { grades: GradeReport | null }) {
  const { isUnlocked } = usePaid('grades');
  const canBlock = useAppState(canFilter);
  if (!grades || !isUnlocked) {
    return (
      <PaidNotice
        feature="grades"
        title="Privacy grades are part of Pro"
        message="Each app gets an A to F, which moves as you block its trackers."
      />
    );
  }
  const { now, withNothingBlocked } = grades;
  return (
    <Section>
      <Row
        title={`Scores ${now.score} of ${FULL_SCORE}`}
        subtitle={verdictOf(now)}
        leading={
          <View style={styles.ring}>
            <GradeBadge grade={now.grade} size={52} />
          </View>
        }
      />
      <Arithmetic {...grades} />
      {canBlock && (
        <Row
          title="With nothing blocked"
          value={`${withNothingBlocked.score} of ${FULL_SCORE}`}
          badge={<GradeBadge grade={withNothingBlocked.grade} />}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  ring: { paddingVertical: 6 },
  terms: { gap: 2, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  term: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flex: 1 },
});
