import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '@/styles/theme';

type Props = {
  children: ReactNode;
  /** For free content. Without it, each child is a row under a hairline. */ padded?: boolean;
};

export function Panel({ children, padded }: Props): ReactNode {
  const styles = useStyles();
  if (padded) return <View style={[styles.panel, styles.padded]}>{children}</View>;
  return (
    <View style={styles.panel}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: {
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  padded: { paddingVertical: space.md, gap: space.md },
  divided: { borderTopWidth: 1, borderColor: colors.border },
}));
