import { formatTime, midnightOf } from '@zonebook/domain/time';
import { formatBytes, joinFacts } from '@zonebook/domain/words';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import CardSlice from '../../../components/CardSlice';
import EmptyState from '../../../components/EmptyState';
import HeaderContent from '../../../components/HeaderContent';
import Heading from '../../../components/Heading';
import Hint from '../../../components/Hint';
import Icon from '../../../components/Icon';
import List from '../../../components/List';
import Row from '../../../components/Row';
import { GAP } from '../../../theme/metrics';
import useClock from '../../auth/hooks/useClock';
import { stepId } from '../../interventions/myJobs';
import FailedItem from '../components/FailedItem';
import ItemRow from '../components/ItemRow';
import PendingItem from '../components/PendingItem';
import { isFile } from '../queue/turns';
import { selectQueueItems, selectUnsent } from '../queueSlice';

const toRows = (title, items) =>
  items.map((item, index) => ({
    id: item.id,
    item,
    title,
    isFirst: index === 0,
    isLast: index === items.length - 1,
    hasOwnSpacing: true,
  }));

/** A signed report stands for the Start and the draft that led up to it. */
const ledUpToAReport = (item, items) =>
  ['start', 'draft'].includes(item.type) &&
  items.some(({ id }) => id === stepId('submit', item.interventionId));

function summarise(unsent) {
  if (unsent.length === 0) return 'Everything is sent';

  const bytes = unsent
    .filter(isFile)
    .reduce((sum, item) => sum + item.payload.sizeBytes, 0);
  return joinFacts(`${unsent.length} to send`, bytes > 0 && formatBytes(bytes));
}

export default function UploadsScreen({ route }) {
  const { today, timeZone } = useClock();
  const items = useSelector(selectQueueItems);
  const unsent = useSelector(selectUnsent);

  const midnight = midnightOf(today, timeZone);
  const inState = state => items.filter(item => item.state === state);
  const sentToday = inState('done')
    .filter(item => item.sentAt >= midnight && !ledUpToAReport(item, items))
    .sort((a, b) => b.sentAt - a.sentAt);

  function renderItem(item) {
    if (item.state === 'failed') return <FailedItem item={item} />;
    if (item.state === 'pending') return <PendingItem item={item} />;

    const sentMark = (
      <Row gap={6}>
        <Hint>{formatTime(item.sentAt, timeZone)}</Hint>
        <Icon name="checkmark-circle" color="success" label="Sent" />
      </Row>
    );
    return <ItemRow item={item} tag={sentMark} />;
  }

  return (
    <>
      {route.name === 'Uploads' && (
        <HeaderContent eyebrow={summarise(unsent)} />
      )}
      <List
        items={[
          ...toRows('Needs you', inState('failed')),
          ...toRows('Sending', inState('pending')),
          ...toRows('Sent today', sentToday),
        ]}
        empty={
          <EmptyState
            icon="cloud-done-outline"
            title="Nothing to send"
            message="Files and reports wait here when there is no signal, and go by themselves once it is back."
          />
        }
        renderItem={({ item, title, isFirst, isLast }) => (
          <View style={isLast && { marginBottom: GAP }}>
            {isFirst && <Heading title={title} style={{ marginBottom: GAP }} />}
            <CardSlice isFirst={isFirst} isLast={isLast}>
              {renderItem(item)}
            </CardSlice>
          </View>
        )}
      />
    </>
  );
}
