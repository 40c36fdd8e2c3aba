import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '@/styles/theme';
import { Button } from '../buttons/Button';
import type { Action } from '../buttons/Touchable';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

export type EmptyStateProps = {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
  /** A second way, under the action. */
  other?: Action;
};

export function EmptyState({ icon, title, message, action, other }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size={36} />
      </View>
      <Text variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="muted" align="center">
          {message}
        </Text>
      ) : null}
      {action && (
        <View style={styles.action}>
          <Button {...action} />
          {other && <Button kind="secondary" {...other} />}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xxl,
  },
  disc: {
    marginBottom: space.xs,
    padding: space.lg,
    borderRadius: radius.round,
    backgroundColor: colors.tint,
  },
  action: { gap: space.sm, minWidth: 180, marginTop: space.sm },
}));
