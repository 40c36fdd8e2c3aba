import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useHeaderHeight } from '@react-navigation/elements';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, space, themedStyles } from '@/styles/theme';
import { QueryState, type PendingQuery } from '../data/QueryState';
import { OfflineStrip } from '../sync/OfflineStrip';
import { PullToSync } from '../sync/PullToSync';
import { useHeader } from './useHeader';

export type ScreenProps = {
  title: string;
  /** Icon buttons for the header. */
  actions?: ReactNode;
  /** Pinned at the bottom, above the keyboard: the place for the main action. */
  footer?: ReactNode;
  /** The content fills the screen and scrolls by itself, as a list or a map does. */
  fill?: boolean;
  /** Pulling the content down syncs. */
  refreshes?: boolean;
  children: ReactNode;
};

/** The shell of every screen: header, offline notice, safe areas and the keyboard. */
export function Screen({
  title,
  actions,
  footer,
  fill,
  refreshes,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const { left, right, bottom } = useSafeAreaInsets();
  const paddingBottom = use(BottomTabBarHeightContext) === undefined ? bottom : 0;

  useHeader(title, actions && <View style={styles.actions}>{actions}</View>);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={useHeaderHeight()}
      style={[styles.fill, { paddingLeft: left, paddingRight: right }]}
    >
      <OfflineStrip />
      {fill ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <ScrollView
          refreshControl={refreshes ? <PullToSync /> : undefined}
          style={styles.fill}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      )}
      <View style={[Boolean(footer) && styles.footerBar, { paddingBottom }]}>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

/** What a screen shows until its query has data: loading, the error, or that the record is gone. */
export function PendingScreen({ title, query }: { title: string; query: PendingQuery }): ReactNode {
  return (
    <Screen title={title} fill>
      <QueryState query={query} />
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  actions: { flexDirection: 'row', paddingHorizontal: space.xs },
  content: { ...column, flexGrow: 1, gap: space.lg, padding: space.lg },
  footerBar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  footer: { ...column, gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
}));
