import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import Row from './Row';
import TabTitle from './TabTitle';

/** Puts a `title`, a tab's `eyebrow`, or children on the right, in the navigator's header. */
export default function HeaderContent({ title, eyebrow, children }) {
  const navigation = useNavigation();

  useLayoutEffect(() => {
    navigation.setOptions({
      ...(title && { title }),
      ...(eyebrow && {
        headerTitle: header => (
          <TabTitle eyebrow={eyebrow} title={header.children} />
        ),
      }),
      headerRight: children ? () => <Row>{children}</Row> : undefined,
    });
  }, [navigation, title, eyebrow, children]);

  return null;
}
