import type { Point } from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotices } from '@/context/notices';
import { useSession } from '@/context/session';
import type { MapComponent } from '@/services/device/MapView';
import { listPins, type Pin, type Place } from '@/services/entities/pins';
import type { RouteStop } from '@/services/entities/plans';
import { usePalette } from '@/styles/theme';
import { Item } from '../data/Item';
import { Sheet } from '../dialogs/Sheet';
import { Panel } from '../layout/Panel';
import { PinMap } from '../map/PinMap';
import { numberedPins } from './numberedPins';

type Props = {
  MapView: MapComponent;
  pins: Place[];
  stops: RouteStop[];
  start: Point | null;
  onAdd(stops: RouteStop[]): void;
  onRemove(id: string): void;
};

/** The route over the user's customers. A tap on a pin adds it; one that is ambiguous opens a choice. */
export function PlannerMap({ MapView, pins, stops, start, onAdd, onRemove }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = usePalette();
  const { store } = useSession();
  const { notifyError } = useNotices();
  const [choices, setChoices] = useState<Pin[]>([]);
  const [tappedIds, setTappedIds] = useState<string[]>([]);

  function add(tapped: Pin[]): void {
    setTappedIds((ids) => [...ids, ...tapped.map(({ id }) => id)]);
    onAdd(tapped);
  }
  // The map follows stops that come from the list, and holds still under a finger.
  const framing = stops
    .flatMap(({ id }) => (tappedIds.includes(id) ? [] : id))
    .sort()
    .join();

  const isStop = (pin: Pin): boolean => stops.some(({ id }) => id === pin.id);
  async function select(places: Place[]): Promise<void> {
    const chosen = await listPins(
      store,
      places.map(({ id }) => id),
    );
    if (chosen.length === 1 && !chosen.some(isStop)) add(chosen);
    else setChoices(chosen);
  }

  const marked = numberedPins(stops);
  return (
    <>
      <PinMap
        MapView={MapView}
        pins={pins}
        marked={marked}
        framing={framing}
        onSelect={(places) => void select(places).catch(notifyError)}
      >
        {marked.length > 0 && (
          <MapView.Line points={start ? [start, ...marked] : marked} color={colors.accent} />
        )}
      </PinMap>
      {choices.length > 0 && (
        <Sheet title={t('planner.onRoute')} onClose={() => setChoices([])}>
          <Panel>
            {choices.map((pin) => (
              <Item
                key={pin.id}
                title={pin.name}
                subtitle={pin.address}
                checked={isStop(pin)}
                onPress={() => (isStop(pin) ? onRemove(pin.id) : add([pin]))}
              />
            ))}
          </Panel>
        </Sheet>
      )}
    </>
  );
}
