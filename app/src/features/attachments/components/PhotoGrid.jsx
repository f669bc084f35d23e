import Grid from '../../../components/Grid';
import useOpenViewer from '../hooks/useOpenViewer';
import PhotoTile from './PhotoTile';

export default function PhotoGrid({ photos, among = photos }) {
  const openViewer = useOpenViewer();

  return (
    <Grid>
      {photos.map(photo => (
        <PhotoTile
          key={photo.id}
          photo={photo}
          onPress={() => openViewer(photo, among)}
        />
      ))}
    </Grid>
  );
}
