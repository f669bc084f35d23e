import { countOf } from '@zonebook/domain/words';
import LeadCard from '../../../components/LeadCard';
import { itemsOf } from '../../../components/List';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import { useCompany } from '../../auth/hooks/useSession';
import { useUsersQuery } from '../api/usersApi';
import { nameOfZone } from '../components/TimeZonePicker';

function factsAbout(users) {
  const active = users.filter(user => user.status === 'active');
  const people = list => countOf(list.length, 'person', 'people');

  return {
    Active: people(active),
    Technicians: people(active.filter(user => user.role === 'technician')),
    Invited: people(users.filter(user => user.status === 'invited')),
  };
}

export default function CompanyScreen({ navigation }) {
  const company = useCompany();
  const users = itemsOf(useUsersQuery());

  return (
    <Screen refreshable>
      <LeadCard
        eyebrow={nameOfZone(company.timeZone)}
        title={company.name}
        facts={users && factsAbout(users)}
      />
      <RowGroup>
        <ListRow
          icon="people-outline"
          title="Users"
          detail="Invites, roles and site access"
          onPress={() => navigation.navigate('Users')}
        />
        <ListRow
          icon="color-palette-outline"
          title="Company Settings"
          detail="Branding, time zone and calendar"
          onPress={() => navigation.navigate('CompanySettings')}
        />
      </RowGroup>
    </Screen>
  );
}
