import { countOf } from '@zonebook/domain/words';
import { useSelector } from 'react-redux';
import Banner from '../../../components/Banner';
import { selectUnsent } from '../queueSlice';

export default function RefusedBanner({ onReview }) {
  const count = useSelector(
    state => selectUnsent(state).filter(item => item.state === 'failed').length,
  );

  return (
    <Banner
      message={count > 0 && `${countOf(count, 'item')} could not be sent`}
      action={{ title: 'Review', onPress: onReview }}
    />
  );
}
