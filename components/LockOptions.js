import { StyleSheet } from 'react-native';

import { spacing } from '../styles/theme';
import RowGroup from './RowGroup';
import { SkeletonRows } from './Skeleton';
import Text from './Text';
import ToggleRow from './ToggleRow';

/**
 * The lock's toggles for the phone's `capabilities`. The system prompt always prefers biometrics,
 * so the passcode is a choice of its own only on a phone without them.
 */
export default function LockOptions({ capabilities, isOn, onChange }) {
  if (!capabilities) return <SkeletonRows isAccent rowCount={1} />;
  const { biometricName, hasPasscode } = capabilities;

  if (biometricName) {
    return (
      <RowGroup isAccent>
        <ToggleRow
          icon={biometricName.startsWith('Face') ? 'scan-outline' : 'finger-print-outline'}
          title={biometricName}
          subtitle="Your passcode works as a backup"
          isOn={isOn}
          onChange={onChange}
        />
      </RowGroup>
    );
  }
  return (
    <>
      <RowGroup isAccent>
        <ToggleRow
          isDisabled
          icon="finger-print-outline"
          title="Face or fingerprint"
          isOn={false}
        />
        <ToggleRow
          icon="keypad-outline"
          title="Device passcode"
          isDisabled={!hasPasscode && !isOn}
          isOn={isOn}
          onChange={onChange}
        />
      </RowGroup>
      <Text variant="caption" color="textSecondary" style={styles.note}>
        {hasPasscode
          ? "Face or fingerprint isn't set up on this phone."
          : "This phone has no face, fingerprint or passcode set up. Add one in the phone's settings to use the lock."}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.xs },
});
