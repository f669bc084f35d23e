import { MIN_PASSWORD_LENGTH } from '@zonebook/domain/limits';
import { useState } from 'react';
import IconButton from '../IconButton';
import TextField from './TextField';

export default function PasswordField({ isNew, ...props }) {
  const [isShown, setIsShown] = useState(false);

  return (
    <TextField
      name="password"
      label="Password"
      icon="lock-closed-outline"
      hint={isNew && `At least ${MIN_PASSWORD_LENGTH} characters.`}
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailing={
        <IconButton
          bare
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          label={isShown ? 'Hide what I type' : 'Show what I type'}
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...props}
    />
  );
}
