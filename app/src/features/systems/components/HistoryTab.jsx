import { formatInstant } from '@zonebook/domain/time';
import { StyleSheet, View } from 'react-native';
import Column from '../../../components/Column';
import List from '../../../components/List';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import Tile from '../../../components/Tile';
import { GAP } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { useCompany } from '../../auth/hooks/useSession';
import { WORK_ICONS } from '../../interventions/looks';
import { useHistoryInfiniteQuery } from '../api/systemsApi';
import EditRunEntry from './EditRunEntry';
import VisitEntry from './VisitEntry';

const EDIT_ICONS = {
  system: 'create-outline',
  zone: 'radio-outline',
  photo: 'image-outline',
};

const iconOf = ({ report, edits }) =>
  report
    ? WORK_ICONS[report.visit.type]
    : (EDIT_ICONS[edits[0].subject] ?? 'layers-outline');

export default function HistoryTab({ system, header }) {
  const { colors } = useTheme();
  const { timeZone } = useCompany();
  const query = useHistoryInfiniteQuery(system.id);

  const renderEntry = entry => (
    <Row gap={GAP} align="stretch">
      <Column gap={0} align="center">
        <Tile icon={iconOf(entry)} size={32} />
        <View style={[styles.thread, { backgroundColor: colors.hairline }]} />
      </Column>
      <Column gap={8} grow style={styles.entry}>
        <Text variant="capitals" color="muted">
          {formatInstant(entry.at, timeZone, 'd MMMM yyyy')}
        </Text>
        {entry.kind === 'visit' ? (
          <VisitEntry report={entry.report} />
        ) : (
          <EditRunEntry run={entry} />
        )}
      </Column>
    </Row>
  );

  return <List query={query} header={header} renderItem={renderEntry} />;
}

const styles = StyleSheet.create({
  thread: { flex: 1, width: 2, marginBottom: -GAP },
  entry: { paddingTop: 8, paddingBottom: 4 },
});
