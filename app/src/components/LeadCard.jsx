import { StyleSheet, View } from 'react-native';
import { CORNER, GUTTER } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import Column from './Column';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

/** The dark card that leads a screen. `facts` maps up to three labels to their values. */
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
  const divided = {
    borderLeftWidth: 1,
    borderColor: colors.leadHairline,
    paddingLeft: 12,
  };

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

      {facts && (
        <Row align="stretch">
          {Object.entries(facts).map(([label, value], index) => (
            <Column
              key={label}
              gap={2}
              style={[styles.fact, index > 0 && divided]}
            >
              <Text variant="capitals" color="onLeadMuted">
                {label}
              </Text>
              <Text variant="smallStrong" color="highlight" selectable>
                {value}
              </Text>
            </Column>
          ))}
        </Row>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: GUTTER, borderRadius: CORNER.lead },
  summary: { gap: 2 },
  footnote: { marginTop: 4 },
  fact: { flexGrow: 1, flexShrink: 1, minWidth: '26%' },
});
