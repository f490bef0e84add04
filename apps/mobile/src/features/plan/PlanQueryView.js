import { colors } from '@battigia/theme';
import { StyleSheet } from 'react-native';
import { Card, Loading, QueryView } from '../../ui';
import { Sea } from './Sea';

/** A QueryView that waits on an empty beach, so that the page keeps its shape. */
export function PlanQueryView({ query, children }) {
  if (!query.isPending) return <QueryView query={query}>{children}</QueryView>;
  return (
    <Card>
      <Sea />
      <Loading style={styles.sand} />
    </Card>
  );
}

const styles = StyleSheet.create({
  sand: { height: 320, backgroundColor: colors.sand },
});
