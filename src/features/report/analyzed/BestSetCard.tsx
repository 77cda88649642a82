import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { SetReport } from '@/analysis/setReport';
import { getMetricTitle } from '@/exercises/labels';
import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { formatValuePair } from '@/reportText/formatValue';
import { formatSetComparisonSentence, type SetNames } from '@/reportText/setComparisonText';
import { listSetFlags } from '@/reportText/setFinding';
import { ArrowText } from '@/ui/content/ArrowText';
import { StyledText } from '@/ui/content/StyledText';
import { Text } from '@/ui/content/Text';
import { ListRow } from '@/ui/controls/ListRow';
import { StatusBadge } from '@/ui/feedback/StatusBadge';
import { Card, DividedList } from '@/ui/layout/Card';
import { Column, Row } from '@/ui/layout/Stack';
import { SPACING } from '@/ui/theme/tokens';
import { cardStyles } from './cardStyles';

interface ValueRowProps {
  title: string;
  values: string;
  isFlagged?: boolean;
}

function ValueRow({ title, values, isFlagged }: ValueRowProps): ReactNode {
  return (
    <Row accessible canWrap style={[cardStyles.spread, styles.row]}>
      {isFlagged ? (
        <StatusBadge status="flagged" label={title} />
      ) : (
        <Text preset="caption">{title}</Text>
      )}
      <ArrowText preset="numeralXS" arrowColor="textSecondary">
        {values}
      </ArrowText>
    </Row>
  );
}

interface BestSetCardProps {
  profile: AnalysisProfile;
  report: SetReport;
  liftingTimesMs: [number, number] | null;
  setNames: SetNames;
  isToday: boolean;
  onOpen(): void;
}

/** Finds the fault that every rep shares, which no comparison within the set can. */
export function BestSetCard({
  profile,
  report,
  liftingTimesMs,
  setNames,
  isToday,
  onOpen,
}: BestSetCardProps): ReactNode {
  const flags = listSetFlags(report);
  const liftingTimes =
    liftingTimesMs && formatValuePair(liftingTimesMs[0] / 1000, liftingTimesMs[1] / 1000, 'second');
  const { referenceName, weightText } = setNames;
  return (
    <Card testID="best-set" style={[cardStyles.card, styles.card]}>
      <Row canWrap style={cardStyles.spread}>
        <Text preset="overline" role="heading">
          Against your best set {isToday ? 'today' : 'that day'}
        </Text>
        <StatusBadge status={flags.length > 0 ? 'flagged' : 'ok'} />
      </Row>
      {flags.map((flag) => (
        <StyledText
          key={flag.metric}
          color="textSecondary"
          text={formatSetComparisonSentence(profile, flag, setNames)}
        />
      ))}
      {flags.length === 0 && (
        <Text color="textSecondary">
          Nothing was flagged in a typical rep{weightText && ` at ${weightText}`}, against{' '}
          {referenceName}.
        </Text>
      )}
      <Column>
        <DividedList>
          {report.setComparison?.metrics.map(({ metric, state, referenceValue, value, unit }) => (
            <ValueRow
              key={metric}
              title={getMetricTitle(profile, metric)}
              values={formatValuePair(referenceValue, value, unit)}
              isFlagged={state === 'flagged'}
            />
          ))}
          {liftingTimes !== null && <ValueRow title="Lifting time" values={liftingTimes} />}
          <ListRow title="See both sets together" onPress={onOpen} />
        </DividedList>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.xs, gap: 6 },
  row: { paddingVertical: SPACING.sm },
});
