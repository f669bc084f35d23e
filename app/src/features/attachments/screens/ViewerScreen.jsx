import { PDF } from '@zonebook/domain/fileTypes';
import { FILE_READERS } from '@zonebook/domain/roles';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { dark } from '../../../theme/palettes';
import { ThemeContext } from '../../../theme/useTheme';
import { useMember } from '../../auth/hooks/useSession';
import { canShowPicture } from '../../offline/copies';
import { selectQueueItems } from '../../uploads/queueSlice';
import { useAttachmentQuery } from '../api/attachmentsApi';
import FileDetails from '../components/viewer/FileDetails';
import OpensElsewhere from '../components/viewer/OpensElsewhere';
import PdfPages from '../components/viewer/PdfPages';
import PictureGallery from '../components/viewer/PictureGallery';
import ViewerHeader from '../components/viewer/ViewerHeader';
import { fileOfItem } from '../queuedFiles';

// The viewer is dark in both modes, so it draws its own header.
export const VIEWER_OPTIONS = {
  headerShown: false,
  fullScreenGestureEnabled: false,
  contentStyle: { backgroundColor: dark.colors.page },
};

/** A file that was opened from the queue moves once it is sent. */
function useFollowingUploads(files) {
  const items = useSelector(selectQueueItems);

  return files.map(file => {
    const item = file.filePath && items.find(({ id }) => id === file.id);
    return item ? fileOfItem(item) : file;
  });
}

/** Shows `files`, from `index`. A report's PDF is a file with no `id`. */
export default function ViewerScreen({ navigation, route }) {
  const member = useMember();
  const files = useFollowingUploads(route.params.files);
  const [index, setIndex] = useState(route.params.index);
  const [pages, setPages] = useState(null);

  const isOnFile =
    Boolean(files[index].uploadedAt) && FILE_READERS.includes(member.role);
  const file =
    useAttachmentQuery(files[index].id, { skip: !isOnFile }).currentData ??
    files[index];
  const position = pages
    ? `Page ${pages.page} of ${pages.pageCount}`
    : files.length > 1 && `${index + 1} of ${files.length}`;

  function renderContent() {
    if (canShowPicture(files[index]))
      return (
        <PictureGallery
          files={files}
          initialIndex={route.params.index}
          onIndexChange={setIndex}
        />
      );
    if (file.mime === PDF) return <PdfPages file={file} onPage={setPages} />;
    return <OpensElsewhere file={file} />;
  }

  return (
    <ThemeContext value={dark}>
      <StatusBar style="light" />
      <ViewerHeader file={file} position={position} />
      {renderContent()}
      {file.id && (
        <FileDetails
          file={file}
          onShowVersion={version =>
            navigation.replace('Viewer', { files: [version], index: 0 })
          }
        />
      )}
    </ThemeContext>
  );
}
