import { StyleSheet, View } from 'react-native';

import Chip from '../../components/Chip';
import { spacing } from '../../styles/theme';
import { formatCount } from '../../utils/numbers';

const KINDS = {
  registration: { name: 'Rego', icon: 'car-outline' },
  service: { name: 'Service', icon: 'construct-outline' },
};

function describeDaysRemaining(dayCount) {
  if (dayCount < 0) return `${formatCount(-dayCount, 'day')} overdue`;
  if (dayCount === 0) return 'due today';
  if (dayCount === 1) return 'due tomorrow';
  return `due in ${dayCount} days`;
}

/** A badge for each registration or service date that is near or overdue. */
export default function DueBadges({ dueItems }) {
  if (dueItems.length === 0) return null;
  return (
    <View style={styles.badges}>
      {dueItems.map(({ kind, days_remaining: dayCount }) => (
        <Chip
          key={kind}
          tone={dayCount < 0 ? 'error' : 'primary'}
          icon={KINDS[kind].icon}
          label={`${KINDS[kind].name} ${describeDaysRemaining(dayCount)}`}
          style={styles.badge}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  badge: { paddingVertical: spacing.xs },
});
