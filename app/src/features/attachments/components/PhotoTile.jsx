import { attachmentTitle } from '@zonebook/domain/attachments';
import { joinFacts } from '@zonebook/domain/words';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { CORNER } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { isOnPhone } from '../../offline/copies';
import useUploadState from '../../uploads/hooks/useUploadState';
import Thumbnail from './Thumbnail';

export default function PhotoTile({ photo, onPress }) {
  const { colors } = useTheme();
  const upload = useUploadState(photo);
  const isSaved = useSelector(state => isOnPhone(state.downloads, photo));

  return (
    <Touchable
      label={joinFacts(
        attachmentTitle(photo),
        upload?.label,
        isSaved && 'On this phone',
      )}
      onPress={onPress}
    >
      <Thumbnail file={photo} style={styles.square} />
      {(upload || isSaved) && (
        <Row
          gap={3}
          style={[
            styles.badge,
            upload && styles.wide,
            { backgroundColor: colors.scrim },
          ]}
        >
          <Icon name={upload?.icon ?? 'arrow-down'} size={12} color="onLead" />
          {upload && (
            <Text variant="label" color="onLead" allowFontScaling={false}>
              {upload.label}
            </Text>
          )}
        </Row>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  square: { width: '100%', aspectRatio: 1 },
  badge: {
    position: 'absolute',
    right: 5,
    bottom: 5,
    padding: 3,
    borderRadius: CORNER.round,
  },
  wide: { paddingHorizontal: 7 },
});
