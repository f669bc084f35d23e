import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import Button from '../../../components/Button';

const DOUBLE_TAP_MS = 350;

/** It lies where the pad's Done does, so it lets the second half of a double tap go by. */
export default function SubmitButton(props) {
  const [isReady, setIsReady] = useState(false);

  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setIsReady(true), DOUBLE_TAP_MS);

      return () => {
        clearTimeout(timer);
        setIsReady(false);
      };
    }, []),
  );

  return <Button title="Submit report" disabled={!isReady} {...props} />;
}
