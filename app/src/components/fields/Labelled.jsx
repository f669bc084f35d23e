import Column from '../Column';
import Hint from '../Hint';
import Text from '../Text';

/** A field's label above it, and its error or hint beneath. */
export default function Labelled({ label, hint, error, grow, children }) {
  return (
    <Column gap={6} grow={grow}>
      {Boolean(label) && <Text variant="strong">{label}</Text>}
      {children}
      {Boolean(error) && (
        <Text role="alert" aria-live="polite" variant="small" color="danger">
          {error}
        </Text>
      )}
      {Boolean(hint) && !error && <Hint>{hint}</Hint>}
    </Column>
  );
}
