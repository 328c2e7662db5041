import Search from 'lucide-react-native/icons/search';

import { TextField } from './TextField';

export function SearchField({ label, ...textFieldProps }) {
  return (
    <TextField
      label={label}
      placeholder={label}
      isLabelHidden
      icon={Search}
      autoCapitalize="none"
      autoCorrect={false}
      clearButtonMode="while-editing"
      enterKeyHint="search"
      {...textFieldProps}
    />
  );
}
