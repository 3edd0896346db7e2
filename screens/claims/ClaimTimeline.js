import { StyleSheet, View } from 'react-native';

import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import { colors, spacing } from '../../styles/theme';
import { formatDateTime, formatShortDate } from '../../utils/dates';
import { CLAIM_STATES } from './claimStates';

const COMPLETED_MARKER = { name: 'checkmark-circle', color: 'success' };
const UPCOMING_MARKER = { name: 'ellipse-outline', color: 'textSecondary' };
const STATE_MARKERS = {
  rejected: { name: 'close-circle', color: 'error' },
  withdrawn: { name: 'remove-circle', color: 'textSecondary' },
};

function listCompletedSteps({ events = [], paid_on: paidOn }) {
  return events.map(({ state, at }) => ({
    title: CLAIM_STATES[state].label,
    detail: [
      formatDateTime(at),
      state === 'reimbursed' && paidOn && `paid ${formatShortDate(paidOn)}`,
    ]
      .filter(Boolean)
      .join(' · '),
    marker: STATE_MARKERS[state] ?? COMPLETED_MARKER,
  }));
}

function listUpcomingSteps({ state, queueItem }, providerName) {
  const waitingText = `Waiting for ${providerName}`;
  const reimbursement = { title: 'Reimbursement', detail: 'After approval' };
  if (queueItem) {
    return [
      { title: 'Not sent yet', detail: 'Saved on this phone' },
      { title: 'Approval', detail: 'After it is sent' },
      reimbursement,
    ];
  }
  if (state === 'submitted') return [{ title: 'Approval', detail: waitingText }, reimbursement];
  if (state === 'approved') return [{ ...reimbursement, detail: waitingText }];
  return [];
}

/** What has happened to `claim`, oldest first, then what is still to come. */
export default function ClaimTimeline({ claim, providerName = 'your provider' }) {
  const steps = [...listCompletedSteps(claim), ...listUpcomingSteps(claim, providerName)];
  return (
    <Card testID="claim-timeline">
      {steps.map(({ title, detail, marker }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <View key={title} accessible style={styles.step}>
            <View style={styles.markerColumn}>
              <Icon size={24} {...(marker ?? UPCOMING_MARKER)} />
              {!isLast && <View style={styles.line} />}
            </View>
            <View style={[styles.labels, !isLast && styles.spaced]}>
              <Text variant="bodyStrong" color={marker ? 'text' : 'textSecondary'}>
                {title}
              </Text>
              <Text variant="caption" color="textSecondary">
                {detail}
              </Text>
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  markerColumn: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.borderStrong },
  labels: { flex: 1, paddingTop: 2 },
  spaced: { paddingBottom: spacing.lg },
});
