import { useNavigation } from '@react-navigation/native';
import { isOnDuty } from '@zonebook/domain/tracking';
import { StyleSheet } from 'react-native';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { CORNER, TOUCH } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import useClock from '../../auth/hooks/useClock';
import { useMember } from '../../auth/hooks/useSession';

export default function DutyButton() {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const onDuty = isOnDuty(useMember(), useClock().now);

  const color = onDuty ? 'accent' : 'muted';
  const surface = onDuty
    ? { backgroundColor: colors.accentTint, borderColor: colors.accent }
    : { backgroundColor: colors.card, borderColor: colors.hairline };

  return (
    <Touchable
      onPress={() => navigation.navigate('Duty')}
      style={[styles.button, surface]}
    >
      <Icon
        name={onDuty ? 'radio-button-on' : 'radio-button-off'}
        size={14}
        color={color}
      />
      <Text variant="smallStrong" color={color} allowFontScaling={false}>
        {onDuty ? 'On duty' : 'Off duty'}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    height: TOUCH,
    paddingHorizontal: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    borderWidth: 1,
    borderRadius: CORNER.round,
  },
});
