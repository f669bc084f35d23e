import { StyleSheet, View } from 'react-native';
import { GAP, TOUCH } from '../theme/metrics';
import Column from './Column';
import Icon from './Icon';
import Text from './Text';
import Tile from './Tile';
import Touchable from './Touchable';

/** A title and a detail line between an icon and a chevron. `flush` drops its own padding. */
export default function ListRow({
  icon,
  tone,
  leading,
  title,
  detail,
  trailing,
  flush,
  children,
  ...props
}) {
  const Surface = props.onPress ? Touchable : View;
  const chevron = props.onPress && (
    <Icon name="chevron-forward" size={18} color="muted" />
  );

  return (
    <Surface style={[styles.row, !flush && styles.padded]} {...props}>
      {icon ? <Tile icon={icon} tone={tone} /> : leading}
      <Column gap={1} grow>
        <Text variant="strong">{title}</Text>
        {Boolean(detail) && (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        )}
        {children}
      </Column>
      {trailing ?? chevron}
    </Surface>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
  },
  padded: { paddingVertical: GAP },
});
