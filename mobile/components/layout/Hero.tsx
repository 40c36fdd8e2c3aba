import type { ReactNode } from 'react';
import { radius, space, themedStyles } from '@/styles/theme';
import { Row } from './Stack';

/** The deep teal block that carries a screen's leading figures. Its text takes the `onHero` colours. */
export function Hero({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row align="flex-start" style={useStyles().hero}>
      {children}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  hero: {
    flexWrap: 'wrap',
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.hero,
  },
}));
