import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { useTheme } from '../../../theme/useTheme';

export default function BoardFigure({
  label,
  icon,
  count = '–',
  selected,
  onPress,
}) {
  const { colors } = useTheme();

  return (
    <Card
      label={`${label}: ${count}`}
      aria-selected={selected}
      onPress={onPress}
      style={[{ flex: 1, gap: 4 }, selected && { borderColor: colors.accent }]}
    >
      <Row>
        <Text variant="smallStrong" color="muted" grow>
          {label}
        </Text>
        <Icon name={icon} size={18} color="accent" />
      </Row>
      <Text variant="title">{count}</Text>
    </Card>
  );
}
