import { useState } from 'react';
import Column from './Column';
import LinkButton from './LinkButton';
import Row from './Row';
import Text from './Text';

/** A labelled note. With `masked` it shows only when tapped, since customers hold this phone too. */
export default function SecretNote({ label, text, masked }) {
  const [isShown, setIsShown] = useState(!masked);
  const verb = isShown ? 'Hide' : 'Show';

  return (
    <Column gap={2} style={{ paddingVertical: 12 }}>
      <Text variant="capitals" color="muted">
        {label}
      </Text>
      <Row align="flex-start">
        <Text grow aria-hidden={!isShown}>
          {isShown ? text : '••••••••••••'}
        </Text>
        {masked && (
          <LinkButton
            title={verb}
            label={`${verb} ${label.toLowerCase()}`}
            onPress={() => setIsShown(!isShown)}
          />
        )}
      </Row>
    </Column>
  );
}
