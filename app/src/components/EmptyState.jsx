import { StyleSheet } from 'react-native';
import Button from './Button';
import Column from './Column';
import Text from './Text';
import Tile from './Tile';

export default function EmptyState({ icon, tone, title, message, action }) {
  return (
    <Column gap={16} align="center" style={styles.state}>
      <Tile icon={icon} tone={tone} size={88} />
      <Column gap={6}>
        <Text role="heading" variant="lead" center>
          {title}
        </Text>
        <Text color="muted" center>
          {message}
        </Text>
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 20,
    paddingVertical: 28,
  },
});
