import { useNavigation } from '@react-navigation/native';
import IconButton from './IconButton';

/** A second tap, made while the screen slides away, goes no further back. */
export default function BackButton() {
  const navigation = useNavigation();

  return (
    <IconButton
      icon="chevron-back"
      label="Back"
      onPress={() => navigation.isFocused() && navigation.goBack()}
    />
  );
}
