import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import IconButton from '../../../components/IconButton';
import { selectUnsent } from '../queueSlice';

export default function UploadsButton() {
  const navigation = useNavigation();
  const count = useSelector(state => selectUnsent(state).length);

  return (
    <IconButton
      icon="cloud-upload-outline"
      label={count > 0 ? `Uploads, ${count} to send` : 'Uploads'}
      count={count}
      onPress={() => navigation.navigate('UploadQueue')}
    />
  );
}
