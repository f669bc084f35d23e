import { MAX_LENGTH } from '@zonebook/domain/limits';
import IconButton from '../IconButton';
import Input from './Input';

export default function SearchField({ label, value, onChange, ...props }) {
  return (
    <Input
      role="searchbox"
      icon="search-outline"
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      maxLength={MAX_LENGTH.search}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            bare
            icon="close-circle"
            label="Clear search"
            onPress={() => onChange('')}
          />
        )
      }
      {...props}
    />
  );
}
