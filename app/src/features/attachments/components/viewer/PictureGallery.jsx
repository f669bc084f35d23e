import { attachmentTitle } from '@zonebook/domain/attachments';
import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';
import { fitContainer, Gallery } from 'react-native-zoom-toolkit';
import { readingCopyOf } from '../../../offline/copies';
import useCopy from '../../../offline/hooks/useCopy';
import Fetching from './Fetching';

const MAX_ZOOM = 8;

function Picture({ file, stage }) {
  const copy = useCopy(file, readingCopyOf(file));
  const [aspectRatio, setAspectRatio] = useState(stage.width / stage.height);

  if (!copy.uri) {
    return (
      <View style={stage}>
        <Fetching copy={copy} />
      </View>
    );
  }

  return (
    <Image
      source={{ uri: copy.uri }}
      accessibilityLabel={attachmentTitle(file)}
      contentFit="contain"
      cachePolicy="memory"
      allowDownscaling={false}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={fitContainer(aspectRatio, stage)}
    />
  );
}

/** Swipe between pictures, and pinch or double-tap to zoom. */
export default function PictureGallery({ files, initialIndex, onIndexChange }) {
  const [stage, setStage] = useState(null);

  const measure = ({ nativeEvent: { layout } }) =>
    layout.height > 0 &&
    setStage({ width: layout.width, height: layout.height });

  return (
    <View style={{ flex: 1 }} onLayout={measure}>
      {stage && (
        <Gallery
          data={files}
          keyExtractor={file => file.id}
          renderItem={file => <Picture file={file} stage={stage} />}
          initialIndex={initialIndex}
          onIndexChange={onIndexChange}
          maxScale={MAX_ZOOM}
          windowSize={3}
        />
      )}
    </View>
  );
}
