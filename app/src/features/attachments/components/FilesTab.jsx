import { useNavigation } from '@react-navigation/native';
import { KIND_LABELS } from '@zonebook/domain/attachments';
import { isManager } from '@zonebook/domain/roles';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import CardSlice from '../../../components/CardSlice';
import EmptyState from '../../../components/EmptyState';
import useSearch from '../../../components/fields/useSearch';
import Footer from '../../../components/Footer';
import Heading from '../../../components/Heading';
import List from '../../../components/List';
import NoMatch from '../../../components/NoMatch';
import { GAP } from '../../../theme/metrics';
import { useMember } from '../../auth/hooks/useSession';
import { toFileRows } from '../fileRows';
import useSystemFiles from '../hooks/useSystemFiles';
import { placeOf } from '../queuedFiles';
import FileFilters from './FileFilters';
import FileRow from './FileRow';
import PhotoGrid from './PhotoGrid';

function NoFiles({ search, withdrawn }) {
  if (search) return <NoMatch search={search} />;

  return withdrawn ? (
    <EmptyState
      icon="archive-outline"
      tone="neutral"
      title="Nothing withdrawn"
      message="A file that is withdrawn is kept here, and can be restored."
    />
  ) : (
    <EmptyState
      icon="folder-open-outline"
      title="No files yet"
      message="Photos, plans and instructions added here go with every job on this system."
    />
  );
}

export default function FilesTab({ system, overview, header }) {
  const navigation = useNavigation();
  const member = useMember();
  const [shelf, setShelf] = useState('all');
  const { search, field } = useSearch();

  const filter = {
    search,
    kind: shelf in KIND_LABELS ? shelf : undefined,
    withdrawn: shelf === 'withdrawn',
  };
  const { query, files, counts, isOverview } = useSystemFiles(
    system.id,
    overview,
    filter,
  );

  const add = () =>
    navigation.navigate('AddFiles', {
      systemId: system.id,
      kind: filter.kind,
      place: placeOf(system.site, system),
    });

  function renderRow({ heading, total, photos, file, among, isFirst, isLast }) {
    if (heading) {
      const title = KIND_LABELS[heading].many;
      const seeAll = {
        title: `See all ${total}`,
        label: `See all ${title.toLowerCase()}`,
        onPress: () => setShelf(heading),
      };
      return (
        <Heading title={title} action={total && seeAll} style={styles.spaced} />
      );
    }
    if (photos) {
      return (
        <View style={styles.photoRow}>
          <PhotoGrid photos={photos} among={among} />
        </View>
      );
    }
    return (
      <View style={isLast && styles.spaced}>
        <CardSlice isFirst={isFirst} isLast={isLast}>
          <FileRow file={file} among={among} />
        </CardSlice>
      </View>
    );
  }

  return (
    <>
      <List
        query={query}
        items={
          files ? toFileRows(files, isOverview ? counts : undefined) : null
        }
        renderItem={renderRow}
        empty={<NoFiles {...filter} />}
        header={
          <>
            {header}
            <FileFilters
              shelf={shelf}
              counts={counts}
              searchField={field}
              onChoose={setShelf}
            />
          </>
        }
      />
      <Footer>
        {isManager(member) ? (
          <Button title="Add to file" icon="attach" onPress={add} />
        ) : (
          <Button title="Add photos" icon="camera-outline" onPress={add} />
        )}
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  spaced: { marginBottom: GAP },
  photoRow: { marginBottom: 8 },
});
