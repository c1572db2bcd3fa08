import { StyleSheet, View } from 'react-native';
import type { GradeReport } from '../../app/grades';
import { FULL_SCORE, type Grading, PENALTIES } from '../../insights/grade';
import { TRACKER_CATEGORIES } from '../../model/category';
import { GradeBadge } from '../kit/avatar';
import { Dot } from '../kit/bars';
import { CATEGORY_NAMES } from '../kit/categories';
import { Row } from '../kit/row';
import { Section } from '../kit/section';
import { Text } from '../kit/text';
import { PaidNotice, usePaid } from '../shell/paid';
import { CATEGORY_TONES } from '../theme';

function verdictOf({ score, isCapped }: Grading): string {
  if (isCapped) return 'B at best, because it tried to reach a Top 50 tracker.';
  return score === FULL_SCORE
    ? 'No tracker is left unblocked.'
    : 'Each unblocked tracker costs points.';
}

function Arithmetic({ unblocked }: Grading) {
  return TRACKER_CATEGORIES.map((category) => (
    <View key={category} style={styles.term}>
      <Dot tone={CATEGORY_TONES[category]} />
      <Text variant="footnote" style={styles.name}>
        {`${unblocked[category]} ${CATEGORY_NAMES[category].toLowerCase()} × ${PENALTIES[category]}`}
      </Text>
      <Text variant="footnote" color="secondary">
        {unblocked[category] > 0 ? `−${unblocked[category] * PENALTIES[category]}` : '0'}
      </Text>
    </View>
  ));
}

export function GradeCard({ grades }: { grades: GradeReport | null }) {
  const { isUnlocked } = usePaid('grades');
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
        leading={<GradeBadge grade={now.grade} size={56} />}
      >
        <View>
          <Arithmetic {...now} />
        </View>
      </Row>
      <Row
        title="With nothing blocked"
        value={`${withNothingBlocked.score}`}
        badge={<GradeBadge grade={withNothingBlocked.grade} />}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  term: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flex: 1 },
});
