import { StyleSheet } from 'react-native';
import LinkButton from './LinkButton';
import Row from './Row';
import Text from './Text';

export default function Heading({ title, note, action, style }) {
  return (
    <Row justify="space-between" style={[styles.heading, style]}>
      <Text role="heading" variant="section">
        {title}
      </Text>
      {Boolean(note) && (
        <Text variant="small" color="muted">
          {note}
        </Text>
      )}
      {action && <LinkButton {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 6 },
});
