import { StyleSheet } from 'react-native';
import Hint from './Hint';
import LinkButton from './LinkButton';
import Row from './Row';
import Text from './Text';

export default function Heading({ title, note, action, style }) {
  return (
    <Row justify="space-between" wrap style={[styles.heading, style]}>
      <Text role="heading" variant="section">
        {title}
      </Text>
      {Boolean(note) && <Hint>{note}</Hint>}
      {action && <LinkButton {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 6, rowGap: 2 },
});
