import { ROLE_LABELS } from '@zonebook/domain/roles';
import { matchesSearch } from '@zonebook/domain/search';
import { countOf, joinFacts } from '@zonebook/domain/words';
import { useState } from 'react';
import Button from '../../../components/Button';
import SearchField from '../../../components/fields/SearchField';
import Footer from '../../../components/Footer';
import List, { itemsOf } from '../../../components/List';
import ListRow from '../../../components/ListRow';
import NoMatch from '../../../components/NoMatch';
import OfflineBanner from '../../../components/OfflineBanner';
import Tag from '../../../components/Tag';
import Tile from '../../../components/Tile';
import { announce } from '../../../components/toasts';
import useMenu from '../../../components/useMenu';
import useClock from '../../auth/hooks/useClock';
import {
  useResendInviteMutation,
  useRevokeInviteMutation,
  useUsersQuery,
} from '../api/usersApi';

const STATUSES = {
  invited: { label: 'Invited', tone: 'info' },
  active: { label: 'Active', tone: 'success' },
  deactivated: { label: 'Deactivated', tone: 'neutral' },
};

function InviteRow({ invite: { id, email, role, expiresAt } }) {
  const { now } = useClock();
  const openMenu = useMenu();
  const [resend] = useResendInviteMutation();
  const [revoke] = useRevokeInviteMutation();

  const showOptions = () =>
    openMenu(email, [
      {
        icon: 'paper-plane-outline',
        title: 'Resend the invite',
        detail: 'With a new code',
        onPress: () => announce(resend(id).unwrap(), 'Invite sent again'),
      },
      {
        icon: 'trash-outline',
        tone: 'danger',
        title: 'Revoke the invite',
        onPress: () => announce(revoke(id).unwrap(), 'Invite revoked'),
      },
    ]);

  return (
    <ListRow
      icon="mail-outline"
      tone="info"
      title={email}
      detail={joinFacts(
        ROLE_LABELS[role],
        new Date(expiresAt) < now && 'the code has expired',
      )}
      tag={<Tag {...STATUSES.invited} />}
      onPress={showOptions}
    />
  );
}

export default function UsersScreen({ navigation }) {
  const query = useUsersQuery();
  const [search, setSearch] = useState('');

  const renderMember = user => (
    <ListRow
      leading={
        <Tile name={user.name} tone={user.active ? 'accent' : 'neutral'} />
      }
      title={user.name}
      detail={joinFacts(
        ROLE_LABELS[user.role],
        user.siteScope && countOf(user.siteScope.length, 'site'),
      )}
      tag={<Tag {...STATUSES[user.status]} />}
      onPress={() => navigation.navigate('User', { id: user.id })}
    />
  );

  return (
    <>
      <List
        joined
        query={query}
        banner={<OfflineBanner needsConnection />}
        items={itemsOf(query)?.filter(user =>
          matchesSearch(search, user.name, user.email, ROLE_LABELS[user.role]),
        )}
        header={
          <SearchField
            label="Name, e-mail or role"
            value={search}
            onChange={setSearch}
          />
        }
        empty={<NoMatch search={search} />}
        renderItem={user =>
          user.status === 'invited' ? (
            <InviteRow invite={user} />
          ) : (
            renderMember(user)
          )
        }
      />
      <Footer>
        <Button
          title="Invite a colleague"
          icon="person-add-outline"
          onPress={() => navigation.navigate('Invite')}
        />
      </Footer>
    </>
  );
}
