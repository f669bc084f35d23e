import { StyleSheet, View } from 'react-native';
import Column from '../../../components/Column';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { useTheme } from '../../../theme/useTheme';

const STAGES = {
  planned: 'Planned',
  notified: 'Notified',
  in_progress: 'Started',
  completed: 'Signed',
  invoiced: 'Invoiced',
};

/** Repeats the status as a track, so screen readers skip it. */
export default function JobProgress({ status }) {
  const { colors } = useTheme();
  const reached = Object.keys(STAGES).indexOf(status);

  return (
    <Row aria-hidden gap={4}>
      {Object.values(STAGES).map((label, index) => (
        <Column key={label} gap={4} grow>
          <View
            style={[
              styles.bar,
              {
                backgroundColor:
                  index <= reached ? colors.accent : colors.recessed,
              },
            ]}
          />
          <Text
            variant={index === reached ? 'label' : 'caption'}
            color={index === reached ? 'text' : 'muted'}
            allowFontScaling={false}
          >
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { height: 5, borderRadius: 3 },
});
