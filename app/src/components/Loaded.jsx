import Pending, { isWithheld } from './Pending';
import Screen from './Screen';

/** Draws `children(data)` once a query has its data, and a skeleton or the failure until then. */
export default function Loaded({ query, children }) {
  if (query.currentData && !isWithheld(query))
    return children(query.currentData);

  return (
    <Screen>
      <Pending query={query} />
    </Screen>
  );
}
