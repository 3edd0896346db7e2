import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import Icon from '../../components/Icon';
import LiveRegion from '../../components/LiveRegion';
import Text from '../../components/Text';
import { getErrorMessage } from '../../services/errorMessages';
import { spacing } from '../../styles/theme';

const NOTICE = { icon: 'information-circle', color: 'info' };

function describeOutcome({ isReading, upload, error }) {
  if (isReading) return { message: 'Reading your receipt. You can type while you wait.' };
  if (error?.isTransient === false) {
    return { icon: 'alert-circle', color: 'error', message: getErrorMessage(error) };
  }
  if (error?.code === 'network') {
    return { ...NOTICE, message: "We can't read it offline. Enter the amount and date." };
  }
  if (upload?.ocr_amount && upload.ocr_date) {
    const message = 'Filled in from your receipt. Check before you submit.';
    return { icon: 'checkmark-circle', color: 'success', message };
  }
  if (upload?.ocr_amount)
    return { ...NOTICE, message: "We couldn't read the date. Choose it below." };
  if (upload?.ocr_date)
    return { ...NOTICE, message: "We couldn't read the amount. Enter it below." };
  return { ...NOTICE, message: "We couldn't read your receipt. Enter the amount and date." };
}

/** One line on `outcome`, the result of useReceiptReader. */
export default function ReceiptReaderStatus({ outcome }) {
  const { icon, color, message } = describeOutcome(outcome);
  return (
    <LiveRegion announcement={message} style={styles.status}>
      {icon ? <Icon name={icon} size={18} color={color} /> : <ActivityIndicator size={18} />}
      <Text variant="caption" color="textSecondary" style={styles.message}>
        {message}
      </Text>
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1 },
});
