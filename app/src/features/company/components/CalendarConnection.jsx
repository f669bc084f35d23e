import ActionButton from '../../../components/ActionButton';
import Card from '../../../components/Card';
import Hint from '../../../components/Hint';
import ListRow from '../../../components/ListRow';
import Row from '../../../components/Row';
import Tag from '../../../components/Tag';
import { announce } from '../../../components/toasts';
import useConfirm from '../../../components/useConfirm';
import { useDevice } from '../../../runtime/useRuntime';
import {
  useBeginConsentMutation,
  useCalendarQuery,
  useConnectCalendarMutation,
  useDisconnectCalendarMutation,
} from '../api/companyApi';

const STATES = {
  unavailable: {
    tag: { label: 'Not set up' },
    note: 'Whoever runs your Zonebook server can switch this on.',
  },
  disconnected: {
    tag: { label: 'Off' },
    note: 'Zonebook adds a calendar of its own to your Google account, and keeps your interventions in it.',
    connectTitle: 'Connect',
  },
  connected: {
    tag: { label: 'Connected', tone: 'success' },
    note: 'Each change to the planning goes to the calendar.',
    canDisconnect: true,
  },
  revoked: {
    tag: { label: 'Stopped', tone: 'danger' },
    note: 'Google no longer lets Zonebook update the calendar. Reconnect to bring it up to date.',
    connectTitle: 'Reconnect',
    canDisconnect: true,
  },
};

const DISCONNECT = {
  title: 'Disconnect Google Calendar?',
  message: 'The events that are there stay, and are no longer updated.',
  yes: 'Disconnect',
  isDestructive: true,
};

export default function CalendarConnection() {
  const { askForConsent } = useDevice();
  const confirm = useConfirm();
  const { data, error } = useCalendarQuery();
  const [beginConsent, beginning] = useBeginConsentMutation();
  const [connectCalendar, connecting] = useConnectCalendarMutation();
  const [disconnectCalendar] = useDisconnectCalendarMutation();

  const { tag, note, connectTitle, canDisconnect } = STATES[data?.status] ?? {
    note: error?.message ?? 'Checking…',
  };

  async function connect() {
    const consent = await askForConsent(await beginConsent().unwrap());
    if (consent) await connectCalendar(consent).unwrap();
  }

  async function disconnect() {
    if (await confirm(DISCONNECT))
      await announce(disconnectCalendar().unwrap());
  }

  return (
    <Card>
      <ListRow
        flush
        icon="calendar-outline"
        title="Google Calendar"
        tag={tag && <Tag {...tag} />}
      />
      <Hint>{note}</Hint>
      {(connectTitle || canDisconnect) && (
        <Row>
          {connectTitle && (
            <ActionButton
              icon="link-outline"
              title={connectTitle}
              busy={beginning.isLoading || connecting.isLoading}
              onPress={() => announce(connect())}
            />
          )}
          {canDisconnect && (
            <ActionButton
              icon="unlink-outline"
              title="Disconnect"
              onPress={disconnect}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
