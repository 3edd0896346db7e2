import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import Dialog from '../../components/Dialog';
import FieldFrame from '../../components/FieldFrame';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import { formatDate } from '../../utils/dates';
import { formatKilometres } from '../../utils/numbers';

function describeReading(reading) {
  if (!reading) return 'Choose a reading';
  return `${formatKilometres(reading.reading_km)} · ${formatDate(reading.date)}`;
}

/** A react-hook-form field whose value is the ID of one of `readings`. */
export default function ReadingField({ control, name, rules, label, readings }) {
  const { field, fieldState } = useController({ control, name, rules });
  const [isOpen, setIsOpen] = useState(false);
  const selectedReading = readings.find(({ id }) => id === field.value);

  function selectReading(reading) {
    setIsOpen(false);
    field.onChange(reading.id);
  }

  return (
    <>
      <FieldFrame
        role="button"
        aria-label={label}
        aria-valuetext={describeReading(selectedReading)}
        label={label}
        icon="chevron-down"
        errorMessage={fieldState.error?.message}
        isFocused={isOpen}
        onPress={() => setIsOpen(true)}
      >
        <Text color={selectedReading ? 'text' : 'textSecondary'}>
          {describeReading(selectedReading)}
        </Text>
      </FieldFrame>
      <Dialog isVisible={isOpen} title={label} onDismiss={() => setIsOpen(false)}>
        <View role="radiogroup">
          {readings.map((reading) => {
            const isSelected = reading === selectedReading;
            return (
              <ListRow
                key={reading.id}
                role="radio"
                aria-checked={isSelected}
                title={formatKilometres(reading.reading_km)}
                subtitle={formatDate(reading.date)}
                trailing={
                  <Icon
                    name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                    size={24}
                    color={isSelected ? 'primary' : 'textSecondary'}
                  />
                }
                onPress={() => selectReading(reading)}
              />
            );
          })}
        </View>
      </Dialog>
    </>
  );
}
