import { Children } from 'react';
import { View } from 'react-native';
import CardSlice from './CardSlice';

/** A card of rows with hairlines between them. */
export default function RowGroup({ children }) {
  const rows = Children.toArray(children).filter(Boolean);
  if (rows.length === 0) return null;

  return (
    <View>
      {rows.map((row, index) => (
        <CardSlice
          key={row.key}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
        >
          {row}
        </CardSlice>
      ))}
    </View>
  );
}
