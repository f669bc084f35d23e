import Text from './Text';

export default function Hint(props) {
  return <Text variant="small" color="muted" {...props} />;
}
