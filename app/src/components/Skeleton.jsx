import { StyleSheet, View } from 'react-native';
import { CORNER, TOUCH } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import Card from './Card';
import Column from './Column';
import Row from './Row';

const LINE_WIDTHS = ['70%', '55%', '80%', '60%'];

export default function Skeleton() {
  const fill = { backgroundColor: useTheme().colors.recessed };

  return (
    <Column accessible role="progressbar" aria-label="Loading">
      {LINE_WIDTHS.map(width => (
        <Card key={width}>
          <Row gap={12}>
            <View style={[styles.tile, fill]} />
            <Column gap={8} grow>
              <View style={[styles.line, fill, { width }]} />
              <View style={[styles.line, fill]} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { width: TOUCH, height: TOUCH, borderRadius: CORNER.field },
  line: { width: '40%', height: 12, borderRadius: 6 },
});
