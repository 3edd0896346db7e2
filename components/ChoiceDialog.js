import { View } from 'react-native';

import Dialog from './Dialog';
import Icon from './Icon';
import ListRow from './ListRow';

function OptionRow({ option, isSelected, onPress }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={option.title}
      subtitle={option.subtitle}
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

/** A Dialog for one choice among `options` ({value, title, subtitle}). Choosing dismisses it. */
export default function ChoiceDialog({ options, value, onChange, ...dialogProps }) {
  function selectOption(option) {
    dialogProps.onDismiss();
    onChange(option.value);
  }

  return (
    <Dialog {...dialogProps}>
      <View role="radiogroup">
        {options.map((option) => (
          <OptionRow
            key={option.value}
            option={option}
            isSelected={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </View>
    </Dialog>
  );
}
