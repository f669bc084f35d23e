import { StyleSheet, View } from 'react-native';
import { GAP, TOUCH } from '../theme/metrics';
import Column from './Column';
import Hint from './Hint';
import Icon from './Icon';
import Text from './Text';
import Tile from './Tile';
import Touchable from './Touchable';

/**
 * A title and a detail line between an icon and a chevron. `flush` drops its own padding.
 * A `tag` shares the title's line, and moves under a title that needs the room.
 */
export default function ListRow({
  icon,
  tone,
  leading,
  title,
  detail,
  tag,
  trailing,
  flush,
  children,
  ...props
}) {
  const Surface = props.onPress ? Touchable : View;
  const heading = <Text variant="strong">{title}</Text>;
  const chevron = props.onPress && !tag && (
    <Icon name="chevron-forward" size={18} color="muted" />
  );

  return (
    <Surface style={[styles.row, !flush && styles.padded]} {...props}>
      {icon ? <Tile icon={icon} tone={tone} /> : leading}
      <Column gap={1} grow>
        {tag ? (
          <View style={styles.tagged}>
            {heading}
            {tag}
          </View>
        ) : (
          heading
        )}
        {Boolean(detail) && <Hint>{detail}</Hint>}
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
  tagged: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    rowGap: 2,
  },
});
