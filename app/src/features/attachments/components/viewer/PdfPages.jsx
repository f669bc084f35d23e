import { useState } from 'react';
import { useDevice } from '../../../../runtime/useRuntime';
import { useTheme } from '../../../../theme/useTheme';
import { originalOf } from '../../../offline/copies';
import useCopy from '../../../offline/hooks/useCopy';
import Fetching from './Fetching';
import OpensElsewhere from './OpensElsewhere';

export default function PdfPages({ file, onPage }) {
  const { PdfView } = useDevice();
  const { colors } = useTheme();
  const copy = useCopy(file, originalOf(file));
  const [isUnreadable, setIsUnreadable] = useState(false);

  if (!copy.uri) return <Fetching copy={copy} />;
  if (isUnreadable)
    return (
      <OpensElsewhere
        file={file}
        message="This PDF is locked or damaged, so it can’t be shown here."
      />
    );

  return (
    <PdfView
      uri={copy.uri}
      onPage={onPage}
      onError={() => setIsUnreadable(true)}
      style={{ flex: 1, backgroundColor: colors.page }}
    />
  );
}
