import { View } from 'react-native';

import { ChoiceRow } from './ChoiceRow';
import { Sheet } from './Sheet';

/** Picks one of a few `options` (`{ value, label }`) and closes. */
export function OptionSheet({ title, options, value, onChange, onClose }) {
  function selectOption(option) {
    onChange(option.value);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup">
        {options.map((option) => (
          <ChoiceRow
            key={option.value}
            role="radio"
            title={option.label}
            isChecked={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </View>
    </Sheet>
  );
}
