import { coversSite, isTechnician } from '@zonebook/domain/roles';
import { accessChangesSchema } from '@zonebook/domain/users';
import { countOf, formatPhone, joinFacts } from '@zonebook/domain/words';
import { useWatch } from 'react-hook-form';
import Banner from '../../../components/Banner';
import SwitchRow from '../../../components/fields/SwitchRow';
import useSchemaForm from '../../../components/fields/useSchemaForm';
import FormScreen from '../../../components/FormScreen';
import ListRow from '../../../components/ListRow';
import Loaded from '../../../components/Loaded';
import RowGroup from '../../../components/RowGroup';
import Tile from '../../../components/Tile';
import { useRuntime } from '../../../runtime/useRuntime';
import { useChangeAccessMutation, useUserQuery } from '../api/usersApi';
import RoleField from '../components/RoleField';
import SiteScopeField from '../components/SiteScopeField';

function countStrandedJobs(openJobs, access) {
  const canWorkAt = siteId =>
    access.active && isTechnician(access) && coversSite(access, siteId);

  return openJobs
    .filter(({ siteId }) => !canWorkAt(siteId))
    .reduce((sum, { count }) => sum + count, 0);
}

function AccessForm({ user, onSaved }) {
  const [changeAccess] = useChangeAccessMutation();
  const form = useSchemaForm({
    schema: accessChangesSchema,
    defaultValues: {
      role: user.role,
      active: user.active,
      siteScope: user.siteScope,
    },
    save: values => changeAccess({ id: user.id, ...values }).unwrap(),
    onSaved,
  });

  const access = useWatch({ control: form.control });
  const stranded = countStrandedJobs(user.openJobs, access);
  const warning =
    stranded > 0 &&
    `${user.name} can’t do ${countOf(stranded, 'open job')} with this access. Reassign that work in Planning.`;

  return (
    <FormScreen
      form={form}
      action="Save"
      notice={<Banner tone="warning" icon="warning" message={warning} />}
    >
      <RowGroup>
        <ListRow
          leading={<Tile name={user.name} />}
          title={user.name}
          detail={joinFacts(user.email, formatPhone(user.phone))}
        />
        <SwitchRow
          title="Active"
          detail={
            access.active
              ? 'They can sign in.'
              : 'They are signed out, and their phone erases its copy of your files.'
          }
          value={access.active}
          onChange={active => form.change('active', active)}
        />
      </RowGroup>
      <RoleField form={form} />
      {access.role !== 'admin' && (
        <SiteScopeField form={form} initialSites={user.scopeSites} />
      )}
    </FormScreen>
  );
}

export default function UserScreen({ navigation, route }) {
  const runtime = useRuntime();
  const query = useUserQuery(route.params.id);

  function leave() {
    navigation.goBack();
    // Administrators can change their own role.
    runtime.refresh();
  }

  return (
    <Loaded query={query}>
      {user => <AccessForm user={user} onSaved={leave} />}
    </Loaded>
  );
}
