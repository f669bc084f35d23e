import { isManager } from '@zonebook/domain/roles';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import Tag from '../../../components/Tag';
import { useMember } from '../../auth/hooks/useSession';
import NoticeRow from './NoticeRow';

const CALENDAR_STATES = {
  pending: { label: 'Syncing', tone: 'neutral' },
  synced: { label: 'Synced', tone: 'success' },
  not_synced: { label: 'Not synced', tone: 'warning' },
};

/** What has been said of a job to its customer and to the calendar. */
export default function JobMessages({ job }) {
  const member = useMember();

  return (
    <RowGroup>
      {job.notifications.map(notice => (
        <NoticeRow key={notice.id} notice={notice} />
      ))}
      {job.customer.notifyBy === 'none' && (
        <ListRow
          leading={<Icon name="notifications-off-outline" color="muted" />}
          title="No notices"
          detail="This customer has chosen to get none."
        />
      )}
      {job.calendarState && isManager(member) && (
        <ListRow
          leading={<Icon name="calendar-outline" color="muted" />}
          title="Google Calendar"
          detail={
            job.calendarState === 'not_synced' &&
            'It is tried again every hour.'
          }
          tag={<Tag {...CALENDAR_STATES[job.calendarState]} />}
        />
      )}
    </RowGroup>
  );
}
