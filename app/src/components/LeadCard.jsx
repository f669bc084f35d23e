import { StyleSheet, View } from 'react-native';
import { CORNER, GUTTER } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import Column from './Column';
import Icon from './Icon';
import LeadFacts from './LeadFacts';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

/** The dark card that leads a screen. `facts` maps labels to their values. */
export default function LeadCard({
  eyebrow,
  tag,
  title,
  detail,
  footnote,
  facts,
  onPress,
  children,
}) {
  const { colors } = useTheme();
  const Summary = onPress ? Touchable : View;

  return (
    <Column style={[styles.card, { backgroundColor: colors.lead }]}>
      <Summary onPress={onPress} style={styles.summary}>
        <Row>
          <Text variant="capitals" color="onLeadMuted" grow>
            {eyebrow}
          </Text>
          {tag}
        </Row>
        <Row>
          <Text role="heading" variant="lead" color="onLead" grow>
            {title}
          </Text>
          {onPress && (
            <Icon name="chevron-forward" size={18} color="onLeadMuted" />
          )}
        </Row>
        {Boolean(detail) && (
          <Text variant="small" color="onLeadMuted">
            {detail}
          </Text>
        )}
        {footnote && <Row style={styles.footnote}>{footnote}</Row>}
      </Summary>

      {facts && <LeadFacts facts={facts} />}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: GUTTER, borderRadius: CORNER.lead },
  summary: { gap: 2 },
  footnote: { marginTop: 4 },
});
