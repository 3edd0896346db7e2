import { StyleSheet, View } from 'react-native';

import useIsNarrow, { COMPACT_WIDTH } from '../hooks/useIsNarrow';
import { setBalanceHidden, useIsBalanceHidden } from '../stores/balanceVisibility.store';
import { MIN_TOUCH_SIZE, spacing } from '../styles/theme';
import { formatIsoDate, formatShortDate, getToday } from '../utils/dates';
import { convertToCents, formatMoney } from '../utils/money';
import { formatCount } from '../utils/numbers';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const HIDDEN_AMOUNT = '$••••••';

function VisibilityToggle({ isHidden }) {
  return (
    <Touchable
      aria-label={isHidden ? 'Show balance' : 'Hide balance'}
      onPress={() => setBalanceHidden(!isHidden)}
      style={styles.toggle}
    >
      <Text variant="caption" color="textSecondary">
        Available balance
      </Text>
      <Icon name={isHidden ? 'eye-off-outline' : 'eye-outline'} size={18} color="textSecondary" />
    </Touchable>
  );
}

function listNotes(balance, isHidden) {
  if (balance.available === null) return ["Your provider hasn't sent a balance yet."];

  const asOfNote = `As of ${formatShortDate(balance.as_of)}`;
  if (balance.pending_claims_count === 0) return [asOfNote];

  const pendingClaims = formatCount(balance.pending_claims_count, 'pending claim');
  const pendingNote = isHidden
    ? pendingClaims
    : `${formatMoney(balance.available_after_pending)} after ${pendingClaims}`;
  // Today's date is not worth a second line.
  return formatIsoDate(balance.as_of) === getToday() ? [pendingNote] : [pendingNote, asOfNote];
}

function describeAmount({ available }, isHidden) {
  if (available === null) return { text: '—', spokenText: 'not known' };
  if (isHidden) return { text: HIDDEN_AMOUNT, spokenText: 'hidden' };
  const text = formatMoney(available);
  return { text, spokenText: text, color: convertToCents(available) < 0 ? 'error' : 'text' };
}

/** The available balance with its notes and the toggle that hides it. `onPress` is optional. */
export default function BalanceAmount({ balance, onPress }) {
  const isHidden = useIsBalanceHidden();
  const { text, spokenText, color } = describeAmount(balance, isHidden);
  const notes = listNotes(balance, isHidden);
  const isCompact = useIsNarrow(COMPACT_WIDTH);
  const Container = onPress ? Touchable : View;

  return (
    <View style={styles.container}>
      <VisibilityToggle isHidden={isHidden} />
      <Container
        accessible
        aria-label={[`Available balance ${spokenText}`, ...notes].join('. ')}
        onPress={onPress}
      >
        <View style={styles.amount}>
          <Text
            adjustsFontSizeToFit
            numberOfLines={1}
            variant={isCompact ? 'title' : 'headline'}
            color={color}
            style={styles.amountText}
          >
            {text}
          </Text>
          {onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />}
        </View>
        {notes.map((note) => (
          <Text key={note} variant="caption" color="textSecondary">
            {note}
          </Text>
        ))}
      </Container>
    </View>
  );
}

const styles = StyleSheet.create({
  // Takes in the card's top padding, so that the toggle is a full touch target at caption height.
  container: { flexShrink: 1, marginTop: -spacing.lg },
  toggle: {
    minHeight: MIN_TOUCH_SIZE,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
    marginBottom: -spacing.sm,
    zIndex: 1,
  },
  amount: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  amountText: { flexShrink: 1 },
});
