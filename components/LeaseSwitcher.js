import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLeasesQuery } from '../services/lease.service';
import { selectLease, useSelectedLeaseId } from '../stores/lease.store';
import { MIN_TOUCH_SIZE } from '../styles/theme';
import { formatMonthYear, getToday } from '../utils/dates';
import Dialog from './Dialog';
import Icon from './Icon';
import ListRow from './ListRow';
import RegoPlate from './RegoPlate';
import Touchable from './Touchable';

function describeTerm(lease) {
  if (lease.is_closed) return `Closed ${formatMonthYear(lease.closed_on)}`;
  if (lease.start_date > getToday()) return `Starts ${formatMonthYear(lease.start_date)}`;
  return `${lease.months_remaining === 0 ? 'Ended' : 'Ends'} ${formatMonthYear(lease.end_date)}`;
}

function LeaseOption({ lease, isSelected, onPress }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={lease.vehicle}
      subtitle={`${lease.rego} · ${describeTerm(lease)}`}
      trailing={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'primary' : 'textSecondary'}
        />
      }
      onPress={onPress}
    />
  );
}

/** The rego of the selected lease as a button that switches lease. With one lease, `fallback`. */
export default function LeaseSwitcher({ fallback = null }) {
  const leases = useLeasesQuery().data?.items ?? [];
  const selectedLeaseId = useSelectedLeaseId();
  const [isOpen, setIsOpen] = useState(false);
  if (leases.length < 2) return fallback;

  const [defaultLease] = leases;
  const selectedLease = leases.find(({ id }) => id === selectedLeaseId) ?? defaultLease;

  function switchLease(lease) {
    setIsOpen(false);
    // The default lease is cached without an ID, so selecting null keeps it available offline.
    selectLease(lease === defaultLease ? null : lease.id);
  }

  return (
    <View>
      <Touchable
        aria-label={`Switch lease, showing ${selectedLease.rego}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <RegoPlate rego={selectedLease.rego} icon="chevron-down" />
      </Touchable>
      <Dialog
        isVisible={isOpen}
        icon="car-sport-outline"
        title="Your leases"
        dismissLabel="Close"
        onDismiss={() => setIsOpen(false)}
      >
        <View role="radiogroup">
          {leases.map((lease) => (
            <LeaseOption
              key={lease.id}
              lease={lease}
              isSelected={lease === selectedLease}
              onPress={() => switchLease(lease)}
            />
          ))}
        </View>
      </Dialog>
    </View>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
