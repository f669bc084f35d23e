import { initialsOf } from '@zonebook/domain/words';
import { StyleSheet, View } from 'react-native';
import Column from '../../../components/Column';
import Text from '../../../components/Text';
import { CORNER, TOUCH } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';

export default function TechnicianPin({ name, age, isStale }) {
  const { colors } = useTheme();

  return (
    <Column collapsable={false} gap={2} align="center">
      <View
        style={[
          styles.disc,
          {
            backgroundColor: isStale ? colors.muted : colors.accent,
            borderColor: colors.card,
          },
        ]}
      >
        <Text variant="strong" color="card" allowFontScaling={false}>
          {initialsOf(name)}
        </Text>
      </View>
      <View style={[styles.age, { backgroundColor: colors.card }]}>
        <Text variant="label" allowFontScaling={false} numberOfLines={1}>
          {age}
        </Text>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: CORNER.round,
  },
  age: { paddingHorizontal: 7, paddingVertical: 2, borderRadius: CORNER.round },
});
