import { MAX_BYTES } from '@zonebook/domain/limits';
import { formatBytes } from '@zonebook/domain/words';
import { StyleSheet, View } from 'react-native';
import Column from '../../../components/Column';
import Hint from '../../../components/Hint';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { CORNER, GUTTER } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';

const SOURCES = [
  { source: 'camera', label: 'Camera', icon: 'camera-outline' },
  { source: 'gallery', label: 'Gallery', icon: 'images-outline' },
  { source: 'files', label: 'Files', icon: 'folder-open-outline' },
];

export default function PickArea({ photosOnly, isPicking, onPick }) {
  const { colors } = useTheme();
  const accepted = `${photosOnly ? 'Photos' : 'Images, PDF and office files'}, up to ${formatBytes(MAX_BYTES.attachment)} each`;

  return (
    <Column
      gap={10}
      style={[
        styles.area,
        { backgroundColor: colors.accentTint, borderColor: colors.accent },
      ]}
    >
      <Row>
        {SOURCES.map(({ source, label, icon }) => (
          <Touchable
            key={source}
            label={label}
            disabled={isPicking}
            onPress={() => onPick(source)}
            style={styles.source}
          >
            <View style={[styles.plate, { backgroundColor: colors.card }]}>
              <Icon name={icon} size={26} color="accent" />
            </View>
            <Text variant="strong" color="accent">
              {label}
            </Text>
          </Touchable>
        ))}
      </Row>
      <Hint center>{isPicking ? 'Saving on this phone…' : accepted}</Hint>
    </Column>
  );
}

const styles = StyleSheet.create({
  area: {
    padding: GUTTER,
    paddingHorizontal: 8,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: CORNER.card,
  },
  source: { flex: 1, alignItems: 'center', gap: 6 },
  plate: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
  },
});
