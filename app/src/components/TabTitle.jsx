import { View } from 'react-native';
import { TIGHT_TEXT_SCALE } from '../theme/typography';
import Hint from './Hint';
import Text from './Text';

export default function TabTitle({ eyebrow, title }) {
  return (
    <View>
      <Hint numberOfLines={1} maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
        {eyebrow}
      </Hint>
      <Text
        role="heading"
        variant="title"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
      >
        {title}
      </Text>
    </View>
  );
}
