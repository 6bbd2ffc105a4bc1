import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  placeholder?: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({
  label,
  placeholder = label,
  value,
  onChangeText,
}: SearchFieldProps) {
  return (
    <TextField
      label={label}
      isLabelHidden
      icon="search-outline"
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      control={
        value !== '' && (
          <IconButton
            icon="close-circle"
            size={20}
            color="textMuted"
            label="Clear search"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
