import TextField from '../../../components/fields/TextField';

export default function CodeField(props) {
  return (
    <TextField
      name="code"
      label="Code"
      icon="key-outline"
      placeholder="XXXX-XXXX"
      autoCapitalize="characters"
      autoComplete="one-time-code"
      autoCorrect={false}
      {...props}
    />
  );
}
