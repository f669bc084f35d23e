import { KIND_LABELS } from '@zonebook/domain/attachments';
import { SYSTEM_TYPE_LABELS } from '@zonebook/domain/systems';
import { formatDay } from '@zonebook/domain/time';
import { joinFacts } from '@zonebook/domain/words';

const SUBJECTS = { system: 'System', zone: 'Zone' };

const FIELDS = {
  type: { label: 'Type', format: type => SYSTEM_TYPE_LABELS[type] },
  brand: { label: 'Brand' },
  model: { label: 'Model' },
  serial: { label: 'Serial' },
  installedOn: { label: 'Installed', format: formatDay },
  number: { label: 'Number' },
  name: { label: 'Name' },
  detector: { label: 'Detector' },
  caption: { label: 'Caption' },
  kind: { label: 'Kind', format: kind => KIND_LABELS[kind].one },
};

function describeChange({ field, from, to }) {
  if (field === 'notes') return 'Notes edited';
  if (field === 'version') return `version ${to}`;

  const { label, format = String } = FIELDS[field];
  const show = value => (value ? format(value) : 'none');
  return `${label}: ${show(from)} → ${show(to)}`;
}

export const describeEdit = ({ subject, action, name, changes }) => ({
  title: `${SUBJECTS[subject] ?? KIND_LABELS[subject].one} ${action}`,
  detail: joinFacts(name, ...changes.map(describeChange)),
});
