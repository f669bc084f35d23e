import { useNavigation } from '@react-navigation/native';
import { isManager } from '@zonebook/domain/roles';
import { matchesSearch } from '@zonebook/domain/search';
import { zoneWords } from '@zonebook/domain/zones';
import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import SearchField from '../../../components/fields/SearchField';
import useSearch from '../../../components/fields/useSearch';
import Footer from '../../../components/Footer';
import List, { narrowed } from '../../../components/List';
import ListRow from '../../../components/ListRow';
import NoMatch from '../../../components/NoMatch';
import Text from '../../../components/Text';
import { useMember } from '../../auth/hooks/useSession';
import { useZonesInfiniteQuery } from '../api/systemsApi';

export default function ZonesTab({ system, header }) {
  const navigation = useNavigation();
  const canEdit = isManager(useMember());
  const { search, field } = useSearch();
  const list = narrowed({
    whole: useZonesInfiniteQuery({ systemId: system.id, search: '' }),
    searched: useZonesInfiniteQuery({ systemId: system.id, search }),
    matches: zone => matchesSearch(search, zoneWords(zone)),
  });

  const openForm = zone => navigation.navigate('ZoneForm', { system, zone });

  const renderZone = zone => (
    <ListRow
      leading={
        <Text variant="section" color="accent" center style={styles.number}>
          {zone.number}
        </Text>
      }
      title={zone.name}
      detail={zone.detector}
      onPress={canEdit ? () => openForm(zone) : undefined}
    />
  );

  const noZones = (
    <EmptyState
      icon="radio-outline"
      title="No zones yet"
      message={
        canEdit
          ? 'List the zones as the panel numbers them, with their detectors.'
          : 'A manager can add them to this file.'
      }
    />
  );

  return (
    <>
      <List
        joined
        {...list}
        renderItem={renderZone}
        empty={search ? <NoMatch search={search} /> : noZones}
        header={
          <>
            {header}
            {system.zoneCount > 0 && (
              <SearchField {...field} label="Zone number or name" />
            )}
          </>
        }
      />
      {canEdit && (
        <Footer>
          <Button title="Add a zone" icon="add" onPress={openForm} />
        </Footer>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  number: { minWidth: 46, flexShrink: 0, fontVariant: ['tabular-nums'] },
});
