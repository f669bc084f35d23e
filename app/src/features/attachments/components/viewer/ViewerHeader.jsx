import { attachmentTitle } from '@zonebook/domain/attachments';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import BackButton from '../../../../components/BackButton';
import Column from '../../../../components/Column';
import IconButton from '../../../../components/IconButton';
import Row from '../../../../components/Row';
import Tag from '../../../../components/Tag';
import Text from '../../../../components/Text';
import { GAP, GUTTER } from '../../../../theme/metrics';
import { TIGHT_TEXT_SCALE } from '../../../../theme/typography';
import { isOnPhone } from '../../../offline/copies';
import useHandOver from '../../hooks/useHandOver';

export default function ViewerHeader({ file, position }) {
  const { top } = useSafeAreaInsets();
  const { share } = useHandOver();
  const isSaved = useSelector(
    state => Boolean(file.filePath) || isOnPhone(state.downloads, file),
  );

  return (
    <Column
      gap={8}
      style={{
        paddingTop: top + 8,
        paddingHorizontal: GUTTER,
        paddingBottom: GAP,
      }}
    >
      <Row>
        <BackButton />
        <Text
          role="heading"
          variant="section"
          center
          grow
          numberOfLines={2}
          maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        >
          {attachmentTitle(file)}
        </Text>
        <IconButton
          icon="share-outline"
          label="Share"
          onPress={() => share(file)}
        />
      </Row>
      <Row justify="center" wrap style={{ minHeight: 24 }}>
        {position && <Tag label={position} />}
        {file.replacedAt && (
          <Tag tone="warning" icon="warning" label="Old version" />
        )}
        {file.withdrawnAt && <Tag tone="danger" label="Withdrawn" />}
        {isSaved && (
          <Tag tone="success" icon="arrow-down-circle" label="On this phone" />
        )}
      </Row>
    </Column>
  );
}
