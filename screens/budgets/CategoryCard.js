import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import Chip from '../../components/Chip';
import Divider from '../../components/Divider';
import Figure from '../../components/Figure';
import SplitRow from '../../components/SplitRow';
import useIsNarrow, { COMPACT_WIDTH } from '../../hooks/useIsNarrow';
import { spacing } from '../../styles/theme';
import { formatWholeDollars } from '../../utils/money';
import { describeRemaining, RISK_LABEL } from './budgetText';
import SpendChart from './SpendChart';

export default function CategoryCard({ budget, isLeaseClosed }) {
  const isAtRisk = budget.over_budget_risk && !isLeaseClosed;
  const isCompact = useIsNarrow(COMPACT_WIDTH);
  return (
    <Card isAccent style={styles.card}>
      <SplitRow>
        <Figure {...describeRemaining(budget.remaining)} variant="title" />
        {isAtRisk && <Chip tone="error" icon="trending-up" label={RISK_LABEL} />}
      </SplitRow>
      <SpendChart budget={budget} isAtRisk={isAtRisk} hasProjection={!isLeaseClosed} />
      <Divider />
      <SplitRow>
        <Figure label="Spent" value={formatWholeDollars(budget.spent_ytd)} />
        <Figure
          label="Budget"
          value={formatWholeDollars(budget.annual_budget)}
          align={isLeaseClosed ? 'right' : 'left'}
        />
        {!isLeaseClosed && (
          <Figure
            label="Projected"
            value={formatWholeDollars(budget.projected_annual_spend)}
            color={isAtRisk ? 'error' : 'text'}
            align={isCompact ? 'left' : 'right'}
          />
        )}
      </SplitRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
