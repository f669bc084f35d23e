import { useNavigation } from '@react-navigation/native';
import { canShowPicture } from '../../offline/copies';

/** Gives `open(file, among)`. A picture opens with the other pictures to swipe through. */
export default function useOpenViewer() {
  const navigation = useNavigation();

  return (file, among = [file]) => {
    const files = canShowPicture(file) ? among.filter(canShowPicture) : [file];

    navigation.navigate('Viewer', { files, index: files.indexOf(file) });
  };
}
