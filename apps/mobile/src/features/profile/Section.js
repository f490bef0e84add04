import { space } from '@battigia/theme';
import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { outsideLink } from '../../platform/outsideLink';
import { Card, Divider, Icon, ListRow, Text } from '../../ui';

/** A card of rows with a rule between them, under its `title` if it has one. */
export function Section({ title, children }) {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;

  return (
    <View>
      {title && (
        <Text role="heading" aria-level={2} variant="label" color="mute" style={styles.title}>
          {title}
        </Text>
      )}
      <Card>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

/** A row that leads on: out of the app with a `url`, and else within it. */
export function LeadingRow({ url, ...row }) {
  return (
    <ListRow {...row} {...(url && outsideLink(url))}>
      <Icon name={url ? 'open-in-new' : 'chevron-right'} size={20} color="mute" />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  title: { marginHorizontal: space.xs, marginVertical: space.sm },
});
