import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

type Slot = StoreApi<{ actions: ReactNode }>;

function Actions({ slot }: { slot: Slot }): ReactNode {
  return useStore(slot).actions;
}

/** New options redraw the whole navigator, so the actions reach the header through a store. */
export function useHeader(title: string, actions: ReactNode): void {
  const navigation = useNavigation();
  const [slot] = useState<Slot>(() => createStore(() => ({ actions })));
  const hasActions = Boolean(actions);

  useLayoutEffect(() => slot.setState({ actions }), [slot, actions]);
  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerRight: hasActions ? () => <Actions slot={slot} /> : undefined,
    });
  }, [navigation, title, hasActions, slot]);
}
