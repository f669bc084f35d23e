import { isManager } from '@zonebook/domain/roles';
import { joinFacts } from '@zonebook/domain/words';
import ActionButton from '../../../components/ActionButton';
import Column from '../../../components/Column';
import Hint from '../../../components/Hint';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import Row from '../../../components/Row';
import Tag from '../../../components/Tag';
import { announce } from '../../../components/toasts';
import useClock from '../../auth/hooks/useClock';
import { useMember } from '../../auth/hooks/useSession';
import {
  useDismissNoticeMutation,
  useResendNoticeMutation,
} from '../api/interventionsApi';

const KINDS = {
  visit: 'Visit notice',
  cancellation: 'Cancellation',
  report: 'Report link',
};

const CHANNELS = {
  sms: { label: 'SMS', icon: 'chatbubble-ellipses-outline' },
  email: { label: 'e-mail', icon: 'mail-outline' },
};

const STATES = {
  queued: { label: 'Sending', tone: 'neutral' },
  sent: { label: 'Sent', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
};

export default function NoticeRow({ notice, onPress }) {
  const member = useMember();
  const clock = useClock();
  const [resend, { isLoading: isResending }] = useResendNoticeMutation();
  const [dismiss] = useDismissNoticeMutation();
  const channel = CHANNELS[notice.channel];

  return (
    <Column gap={8} style={{ paddingVertical: 10 }}>
      <ListRow
        flush
        leading={<Icon name={channel.icon} color="muted" />}
        title={`${KINDS[notice.kind]} by ${channel.label}`}
        detail={joinFacts(
          notice.siteLabel,
          clock.moment(notice.sentAt ?? notice.createdAt),
        )}
        tag={<Tag {...STATES[notice.status]} />}
        onPress={onPress}
      />
      {notice.error && (
        <Hint color="danger">
          {notice.error}
          {notice.status === 'queued' && ' It will be tried again.'}
        </Hint>
      )}
      {notice.status === 'failed' && isManager(member) && (
        <Row>
          <ActionButton
            icon="refresh"
            title="Resend"
            busy={isResending}
            onPress={() =>
              announce(resend(notice.id).unwrap(), 'Sending again')
            }
          />
          {!notice.dismissedAt && (
            <ActionButton
              icon="checkmark"
              title="Dismiss"
              onPress={() => announce(dismiss(notice.id).unwrap())}
            />
          )}
        </Row>
      )}
    </Column>
  );
}
