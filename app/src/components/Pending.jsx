import EmptyState from './EmptyState';
import Skeleton from './Skeleton';

const FAILURES = {
  no_access: {
    icon: 'lock-closed-outline',
    tone: 'neutral',
    title: 'No access',
    message:
      'Your role or your sites don’t include this. Ask your administrator if you need it.',
  },
  not_found: {
    icon: 'help-circle-outline',
    tone: 'neutral',
    title: 'Not found',
  },
  unreachable: {
    icon: 'cloud-offline-outline',
    tone: 'warning',
    title: 'Not on this phone yet',
  },
};
const OTHER_FAILURE = {
  icon: 'alert-circle-outline',
  tone: 'danger',
  title: 'This didn’t load',
};

/** What stands in for a query's data: a skeleton, or the failure with Retry. */
export default function Pending({ query: { error, refetch } }) {
  if (!error) return <Skeleton />;

  return (
    <EmptyState
      message={error.message}
      {...(FAILURES[error.code] ?? OTHER_FAILURE)}
      action={{ title: 'Retry', icon: 'refresh', onPress: refetch }}
    />
  );
}

/** Data read earlier stays on screen through a failure, unless access to it has ended. */
export const isWithheld = ({ error }) =>
  error?.status === 403 || error?.status === 404;
