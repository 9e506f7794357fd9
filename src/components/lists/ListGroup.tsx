import { Children, Fragment, type JSX, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { space } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Card } from '../layout/Card';
import { GroupLabel } from './GroupLabel';

interface ListGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A card of rows with a divider between each two. */
export function ListGroup({
  title,
  footnote,
  children,
}: ListGroupProps): JSX.Element {
  const palette = usePalette();
  return (
    <View style={styles.group}>
      {title !== undefined && <GroupLabel text={title} />}
      <Card>
        {Children.map(Children.toArray(children), (row, rowIndex) => (
          <Fragment>
            {rowIndex > 0 && (
              <View
                style={[styles.divider, { backgroundColor: palette.border }]}
              />
            )}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote !== undefined && (
        <AppText variant="caption" tone="textMuted">
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  divider: { height: 1, opacity: 0.7 },
});
