import {Children, Fragment} from 'react';
import {View} from 'react-native';
import {createStylesHook, radii, spacing} from '../theme';

export function Card({style, ...props}) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

export function Divider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

/** Renders `children` with a divider between each pair. */
export function DividedList({children}) {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={child.key}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));
}

/** A card of rows, such as `ListRow` or `DetailRow`, separated by dividers. */
export function ListCard({children, style}) {
  const styles = useStyles();
  return (
    <Card style={[styles.listCard, style]}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 10px ${colors.shadow}`,
  },
  listCard: {paddingVertical: 2},
  divider: {height: 1, backgroundColor: colors.divider},
}));
