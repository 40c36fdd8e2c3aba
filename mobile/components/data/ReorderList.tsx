import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AnimatedRef, default as Animated } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { radius, ROW_HEIGHT, space, themedStyles, TOUCH_SIZE } from '@/styles/theme';
import { IconButton } from '../buttons/IconButton';
import { Sheet } from '../dialogs/Sheet';
import { Panel } from '../layout/Panel';
import { Icon } from '../ui/Icon';
import { Item } from './Item';

export type ReorderListProps<T> = {
  items: T[];
  nameOf(item: T): string;
  renderItem(item: T, index: number): ReactNode;
  onReorder(items: T[]): void;
  onRemove?(item: T): void;
  /** A row that can be dragged is slow to draw, so those out of sight may wait. */
  mostDrawn?: number;
  /** The view around the list, which then scrolls when a drag reaches its edge. */
  scrollRef?: AnimatedRef<Animated.ScrollView>;
};

/** Rows that are dragged by a handle, with haptics. Each row's menu makes the same moves without a drag. */
export function ReorderList<T extends { id: string }>({
  items,
  nameOf,
  renderItem,
  onReorder,
  onRemove,
  mostDrawn,
  scrollRef,
}: ReorderListProps<T>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [menuId, setMenuId] = useState<string>();
  const chosen = items.find(({ id }) => id === menuId);

  function menuOf(item: T): ReactNode {
    const [from, last] = [items.indexOf(item), items.length - 1];
    const others = items.filter((other) => other !== item);
    const moves = [
      { name: 'first', icon: 'vertical-align-top', to: 0, isOffered: from > 1 },
      { name: 'up', icon: 'arrow-upward', to: from - 1, isOffered: from > 0 },
      { name: 'down', icon: 'arrow-downward', to: from + 1, isOffered: from < last },
      { name: 'last', icon: 'vertical-align-bottom', to: last, isOffered: from < last - 1 },
    ] as const;
    const closing = (action: () => void) => () => {
      setMenuId(undefined);
      action();
    };
    return (
      <Sheet title={nameOf(item)} onClose={() => setMenuId(undefined)}>
        <Panel>
          {moves
            .filter(({ isOffered }) => isOffered)
            .map(({ name, icon, to }) => (
              <Item
                key={name}
                icon={icon}
                title={t(`reorder.${name}`)}
                end={false}
                onPress={closing(() =>
                  onReorder([...others.slice(0, to), item, ...others.slice(to)]),
                )}
              />
            ))}
          {onRemove && (
            <Item
              icon="delete-outline"
              iconColor="danger"
              title={t('common.remove')}
              end={false}
              onPress={closing(() => onRemove(item))}
            />
          )}
        </Panel>
      </Sheet>
    );
  }

  return (
    <>
      <Sortable.Grid
        data={items.slice(0, mostDrawn)}
        rowGap={space.sm}
        customHandle
        hapticsEnabled
        dragActivationDelay={0}
        activeItemScale={1.02}
        inactiveItemOpacity={1}
        overDrag="vertical"
        itemEntering={null}
        itemExiting={null}
        scrollableRef={scrollRef}
        onDragEnd={({ data, fromIndex, toIndex }) => {
          if (fromIndex !== toIndex) onReorder([...data, ...items.slice(data.length)]);
        }}
        renderItem={({ item, index }) => (
          <View style={styles.row}>
            <Sortable.Handle>
              <View
                testID={`handle ${nameOf(item)}`}
                style={styles.handle}
                // The touch would bring the waiting rows, and new rows undo a drag's moves so far.
                onTouchStart={(event) => event.stopPropagation()}
              >
                <Icon name="drag-indicator" color="muted" />
              </View>
            </Sortable.Handle>
            <View style={styles.content}>{renderItem(item, index)}</View>
            {(items.length > 1 || onRemove) && (
              <IconButton
                icon="more-vert"
                label={t('reorder.menu', { name: nameOf(item) })}
                onPress={() => setMenuId(item.id)}
              />
            )}
          </View>
        )}
      />
      {chosen && menuOf(chosen)}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  handle: { width: TOUCH_SIZE, height: ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  content: { flex: 1, paddingVertical: space.xs },
}));
