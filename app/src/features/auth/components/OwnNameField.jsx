import TextField from '../../../components/fields/TextField';

export default function OwnNameField(props) {
  return (
    <TextField
      name="name"
      label="Your name"
      icon="person-outline"
      autoCapitalize="words"
      autoComplete="name"
      {...props}
    />
  );
}
