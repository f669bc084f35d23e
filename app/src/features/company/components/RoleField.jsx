import { ROLE_LABELS } from '@zonebook/domain/roles';
import { useWatch } from 'react-hook-form';
import ChoiceField from '../../../components/fields/ChoiceField';

const WHAT_ROLES_DO = {
  admin: 'Does all that a manager does, and runs users and company settings.',
  manager:
    'Keeps sites and technical files, plans interventions and sees the Team Map.',
  technician:
    'Sees their own jobs and those jobs’ files, and writes the reports.',
  office:
    'Follows interventions and marks them invoiced. Sees no technical file.',
};

export default function RoleField({ form }) {
  const role = useWatch({ control: form.control, name: 'role' });

  return (
    <ChoiceField
      form={form}
      name="role"
      label="Role"
      options={ROLE_LABELS}
      hint={WHAT_ROLES_DO[role]}
    />
  );
}
