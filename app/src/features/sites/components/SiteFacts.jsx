import { fullAddress, NOTIFY_BY_LABELS } from '@zonebook/domain/sites';
import { formatPhone } from '@zonebook/domain/words';
import { StyleSheet, View } from 'react-native';
import Banner from '../../../components/Banner';
import Fact from '../../../components/Fact';
import Heading from '../../../components/Heading';
import LeadCard from '../../../components/LeadCard';
import RowGroup from '../../../components/RowGroup';
import SecretNote from '../../../components/SecretNote';
import { useDevice } from '../../../runtime/useRuntime';
import { CORNER } from '../../../theme/metrics';
import useHasMap from '../../team/hooks/useHasMap';
import ReachButtons from './ReachButtons';

export default function SiteFacts({ site, children }) {
  const { PinMap } = useDevice();
  const hasMap = useHasMap();
  const { customer } = site;

  return (
    <>
      <Banner
        tone="neutral"
        icon="archive-outline"
        message={
          site.archived && 'This site is archived, and takes no new work.'
        }
      />
      <LeadCard
        eyebrow={customer.name}
        title={site.label}
        detail={fullAddress(site)}
      >
        <ReachButtons site={site} customer={customer} onLead />
      </LeadCard>

      {hasMap && site.lat !== null && (
        <View style={styles.mapFrame}>
          <PinMap
            key={`${site.lat},${site.lng}`}
            still
            pins={[site]}
            style={styles.map}
          />
        </View>
      )}

      {children}

      <Heading title="Contact and access" />
      <RowGroup>
        {customer.email && <Fact label="E-mail" value={customer.email} />}
        {customer.mobile && (
          <Fact label="Mobile" value={formatPhone(customer.mobile)} />
        )}
        <Fact label="Notices" value={NOTIFY_BY_LABELS[customer.notifyBy]} />
        {site.accessNotes && (
          <SecretNote label="Site access" text={site.accessNotes} masked />
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  mapFrame: {
    borderRadius: CORNER.card,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  map: { height: 120 },
});
