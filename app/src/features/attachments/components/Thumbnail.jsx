import { isPicture } from '@zonebook/domain/fileTypes';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import Icon from '../../../components/Icon';
import { TOUCH } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { thumbnailOf } from '../../offline/copies';
import useCopy from '../../offline/hooks/useCopy';

export function iconOfType(mime) {
  if (mime.startsWith('image/')) return 'image-outline';
  if (/sheet|excel|csv/.test(mime)) return 'grid-outline';
  if (/presentation|powerpoint/.test(mime)) return 'easel-outline';
  return 'document-text-outline';
}

/** A file's picture, over its type's icon for when it has none. */
export default function Thumbnail({ file, style = styles.small }) {
  const { colors } = useTheme();
  const { uri } = useCopy(file, thumbnailOf(file));
  const hasPicture = uri && (!file.filePath || isPicture(file.mime));

  return (
    <View
      style={[
        styles.frame,
        { backgroundColor: colors.accentTint, borderColor: colors.hairline },
        style,
      ]}
    >
      <Icon name={iconOfType(file.mime)} size={22} color="accent" />
      {hasPicture && (
        <Image
          source={{ uri }}
          alt=""
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: 11,
    overflow: 'hidden',
  },
  small: { width: TOUCH, height: TOUCH },
});
