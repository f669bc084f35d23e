import Icon from './Icon';

export default function ChoiceMark({ selected }) {
  return (
    <Icon
      name={selected ? 'checkmark-circle' : 'ellipse-outline'}
      size={24}
      color={selected ? 'accent' : 'outline'}
    />
  );
}
