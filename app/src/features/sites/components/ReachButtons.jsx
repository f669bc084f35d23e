import ActionButton from '../../../components/ActionButton';
import Row from '../../../components/Row';
import { announce } from '../../../components/toasts';
import { useDevice } from '../../../runtime/useRuntime';

/** Directions to the site, a call to the `customer` if one is given, and any other buttons. */
export default function ReachButtons({ site, customer, onLead, children }) {
  const { links } = useDevice();

  return (
    <Row>
      <ActionButton
        icon="navigate-outline"
        title="Directions"
        onLead={onLead}
        onPress={() => announce(links.directionsTo(site))}
      />
      {customer?.mobile && (
        <ActionButton
          icon="call-outline"
          title="Call customer"
          onLead={onLead}
          onPress={() => announce(links.call(customer.mobile))}
        />
      )}
      {children}
    </Row>
  );
}
