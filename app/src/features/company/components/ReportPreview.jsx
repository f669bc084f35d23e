import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Card from '../../../components/Card';
import { useDevice } from '../../../runtime/useRuntime';
import Fetching from '../../attachments/components/viewer/Fetching';
import useCopy from '../../offline/hooks/useCopy';

/** Fetches the preview once. Give it a new `key` to have it drawn again. */
export default function ReportPreview() {
  const [id] = useState(useDevice().newId);
  const copy = useCopy(
    {},
    { name: `${id}.png`, url: '/company/report-preview' },
  );

  return (
    <Card style={styles.page}>
      {copy.uri ? (
        <Image
          source={{ uri: copy.uri }}
          accessibilityLabel="An example report in your branding"
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Fetching copy={copy} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  page: { aspectRatio: 210 / 297, overflow: 'hidden' },
});
