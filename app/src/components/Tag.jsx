import { StyleSheet } from 'react-native';
import { CORNER } from '../theme/metrics';
import { TIGHT_TEXT_SCALE } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

export default function Tag({ label, icon, tone = 'neutral' }) {
  const { tones } = useTheme();

  return (
    <Row gap={4} style={[styles.tag, { backgroundColor: tones[tone].fill }]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text
        variant="label"
        tone={tone}
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
      >
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: CORNER.round,
  },
});
