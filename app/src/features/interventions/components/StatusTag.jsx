import { STATUS_LABELS } from '@zonebook/domain/statuses';
import Tag from '../../../components/Tag';
import { STATUS_TONES } from '../looks';

export default function StatusTag({ job: { status, signedOnPhone } }) {
  if (signedOnPhone?.state === 'pending')
    return <Tag tone="warning" label="Signed, waiting to send" />;
  if (signedOnPhone?.state === 'failed')
    return <Tag tone="danger" label="Signed, not sent" />;

  return <Tag tone={STATUS_TONES[status]} label={STATUS_LABELS[status]} />;
}
