import { isSignatureSized, NOT_A_SIGNATURE } from '@zonebook/domain/reports';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Column from '../../../components/Column';
import Footer from '../../../components/Footer';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { announce } from '../../../components/toasts';
import { useDevice, useWorkspace } from '../../../runtime/useRuntime';
import { CORNER, GUTTER } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import useDraft from '../hooks/useDraft';
import { signDraft } from '../steps';

const spread = values => Math.max(...values) - Math.min(...values);

function problemWith(points) {
  if (points.length === 0)
    return 'The pad is empty. Sign with a finger, then tap Done.';

  const box = {
    width: spread(points.map(point => point.x)),
    height: spread(points.map(point => point.y)),
  };
  return isSignatureSized(box) ? null : NOT_A_SIGNATURE;
}

export default function SignatureScreen({ navigation, route }) {
  const device = useDevice();
  const { queue } = useWorkspace();
  const { colors } = useTheme();
  const { job, draft } = useDraft(route.params.id);
  const pad = useRef(null);
  const [problem, setProblem] = useState(null);
  if (!job) return null;

  async function keep({ points, dataUrl }) {
    const found = problemWith(points);
    setProblem(found);

    if (!found && (await announce(signDraft({ queue, device }, job, dataUrl))))
      navigation.popTo('Review', route.params);
  }

  function clear() {
    setProblem(null);
    pad.current.clear();
  }

  return (
    <>
      <Column grow style={styles.page}>
        <Text color="muted" center>
          {draft.signerName}, please sign below.
        </Text>
        <View
          style={[
            styles.pad,
            { backgroundColor: colors.paper, borderColor: colors.outline },
          ]}
        >
          <device.SignaturePad ref={pad} inkColor={colors.ink} onRead={keep} />
          <View style={[styles.line, { backgroundColor: colors.outline }]} />
          <View style={styles.problem}>
            <Banner message={problem} />
          </View>
        </View>
      </Column>
      <Footer>
        <Row>
          <Button title="Clear" look="quiet" grow onPress={clear} />
          <Button title="Done" grow onPress={() => pad.current.read()} />
        </Row>
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  page: { padding: GUTTER, paddingTop: 4 },
  pad: {
    flex: 1,
    borderWidth: 1,
    borderRadius: CORNER.card,
    overflow: 'hidden',
  },
  line: {
    position: 'absolute',
    top: '62%',
    left: 24,
    right: 24,
    height: 1,
    pointerEvents: 'none',
  },
  // It lies over the pad, since a pad that changes size can lose its strokes.
  problem: {
    position: 'absolute',
    top: 8,
    left: 8,
    right: 8,
    pointerEvents: 'none',
  },
});
