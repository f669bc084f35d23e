import { Switch } from 'react-native';
import { useTheme } from '../../theme/useTheme';
import ListRow from '../ListRow';

export default function SwitchRow({ value, onChange, ...row }) {
  const { colors } = useTheme();

  return (
    <ListRow
      {...row}
      trailing={
        <Switch
          aria-label={row.title}
          value={value}
          onValueChange={onChange}
          thumbColor={colors.paper}
          trackColor={{ true: colors.accent, false: colors.outline }}
        />
      }
    />
  );
}
