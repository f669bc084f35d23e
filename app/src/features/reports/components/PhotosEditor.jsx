import { useNavigation } from '@react-navigation/native';
import { attachmentTitle } from '@zonebook/domain/attachments';
import { MAX_COUNT } from '@zonebook/domain/limits';
import { StyleSheet } from 'react-native';
import Banner from '../../../components/Banner';
import Grid from '../../../components/Grid';
import Heading from '../../../components/Heading';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import useMenu from '../../../components/useMenu';
import { CORNER } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import PhotoTile from '../../attachments/components/PhotoTile';
import useOpenViewer from '../../attachments/hooks/useOpenViewer';
import { placeOf } from '../../attachments/queuedFiles';

export default function PhotosEditor({ job, photos, edit }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const openMenu = useMenu();
  const openViewer = useOpenViewer();

  const add = () =>
    navigation.navigate('AddFiles', {
      systemId: job.systemId,
      kind: 'photo',
      interventionId: job.id,
      place: placeOf(job.site, job.system),
    });

  const showOptions = photo =>
    openMenu(attachmentTitle(photo), [
      {
        icon: 'expand-outline',
        title: 'View',
        onPress: () => openViewer(photo, photos),
      },
      {
        icon: 'remove-circle-outline',
        tone: 'danger',
        title: 'Remove from the report',
        detail: 'It stays in the technical file.',
        onPress: () =>
          edit(({ photoIds }) => ({
            photoIds: photoIds.filter(id => id !== photo.id),
          })),
      },
    ]);

  return (
    <>
      <Heading title="Photos" note="Also added to the technical file" />
      {photos
        .filter(photo => photo.uploadState === 'failed')
        .map(photo => (
          <Banner
            key={photo.id}
            message={`${attachmentTitle(photo)} was refused.`}
            action={{
              title: 'Review',
              onPress: () => navigation.navigate('UploadQueue'),
            }}
          />
        ))}
      <Grid>
        {photos.length < MAX_COUNT.reportPhotos && (
          <Touchable
            label="Add photos"
            onPress={add}
            style={[
              styles.add,
              {
                backgroundColor: colors.accentTint,
                borderColor: colors.accent,
              },
            ]}
          >
            <Icon name="camera-outline" size={28} color="accent" />
          </Touchable>
        )}
        {photos.map(photo => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            onPress={() => showOptions(photo)}
          />
        ))}
      </Grid>
    </>
  );
}

const styles = StyleSheet.create({
  add: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: CORNER.field,
  },
});
