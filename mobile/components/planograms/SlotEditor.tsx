import { boxBetween, MAX_SLOTS, type Box, type Slot, type Spot } from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSession } from '@/context/session';
import { useSteadyQuery } from '@/hooks/core/useLocalQuery';
import { listProducts } from '@/services/entities/products';
import { Button } from '../buttons/Button';
import { FullDialog } from '../dialogs/FullDialog';
import { Picker } from '../dialogs/Picker';
import { PRODUCTS } from '../dialogs/pickerSources';
import { Row } from '../layout/Stack';
import { TraceSurface } from '../media/TraceSurface';
import { Fitted, ZoomableImage } from '../media/ZoomableImage';
import { Chip } from '../ui/Chips';
import { Text } from '../ui/Text';
import { GridSheet } from './GridSheet';
import { SlotBox } from './SlotBox';

/** A smaller box was a tap, not a drag. */
const SMALLEST_SIDE = 0.02;

function tracedBox(spots: Spot[]): Box | undefined {
  const [first, last] = [spots[0], spots.at(-1)];
  const box = first && last && boxBetween(first, last);
  return box && Math.min(box.w, box.h) >= SMALLEST_SIDE ? box : undefined;
}

/** A slot with no product yet has an empty `productId`. */
type Props = { uri: string; slots: Slot[]; onChange(slots: Slot[]): void; onClose(): void };

export function SlotEditor({ uri, slots, onChange, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { store } = useSession();
  const [isDrawing, setIsDrawing] = useState(false);
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const [sheet, setSheet] = useState<'grid' | 'product'>();
  const ids = slots.map(({ productId }) => productId);
  const products = useSteadyQuery(listProducts, { ids, search: '', limit: MAX_SLOTS }).data;

  const isChosen = ({ id }: Slot): boolean => chosenIds.includes(id);
  const slotAt = (box: Box): Slot => ({ ...box, id: store.newId(), productId: '' });
  const nameOf = ({ productId }: Slot): string =>
    products?.find(({ id }) => id === productId)?.name ?? t('planograms.noProduct');

  function change(next: Slot[]): void {
    onChange(next);
    setChosenIds([]);
  }

  function addTraced(spots: Spot[]): void {
    const box = tracedBox(spots);
    if (!box || slots.length >= MAX_SLOTS) return;
    const slot = slotAt(box);
    onChange([...slots, slot]);
    setChosenIds([slot.id]);
    setSheet('product');
  }

  function hint(): string {
    const count = ids.filter((id) => !id).length;
    if (chosenIds.length > 0) {
      const names = [...new Set(slots.filter(isChosen).map(nameOf))].join(', ');
      return t('planograms.selected', { count: chosenIds.length, names });
    }
    if (isDrawing) return t('planograms.drawHint');
    if (count > 0) return t('planograms.unassigned', { count });
    return t(slots.length > 0 ? 'planograms.selectHint' : 'planograms.startHint');
  }

  const boxes = slots.map((slot, index) => (
    <SlotBox
      key={slot.id}
      box={slot}
      label={t('planograms.slot', { number: index + 1, name: nameOf(slot) })}
      tone={slot.productId ? 'neutral' : 'warning'}
      icon={slot.productId ? undefined : 'question-mark'}
      selected={isChosen(slot)}
      onPress={() =>
        setChosenIds(
          isChosen(slot) ? chosenIds.filter((id) => id !== slot.id) : [...chosenIds, slot.id],
        )
      }
    />
  ));

  const footer = (
    <>
      <Text variant="small" numberOfLines={2} style={styles.hint}>
        {hint()}
      </Text>
      <Row>
        <Chip
          role="radio"
          icon="touch-app"
          label={t('planograms.select')}
          selected={!isDrawing}
          onPress={() => setIsDrawing(false)}
        />
        <Chip
          role="radio"
          icon="highlight-alt"
          label={t('planograms.draw')}
          selected={isDrawing}
          onPress={() => setIsDrawing(true)}
        />
        <Chip icon="grid-on" label={t('planograms.grid')} onPress={() => setSheet('grid')} />
      </Row>
      {chosenIds.length > 0 ? (
        <Row gap="md">
          <Button
            flex={1}
            kind="danger"
            label={t('common.remove')}
            onPress={() => change(slots.filter((slot) => !isChosen(slot)))}
          />
          <Button
            flex={2}
            label={t('planograms.chooseProduct')}
            onPress={() => setSheet('product')}
          />
        </Row>
      ) : (
        <Button label={t('common.done')} onPress={onClose} />
      )}
    </>
  );

  return (
    <FullDialog
      title={t('planograms.slots', { count: slots.length })}
      onClose={onClose}
      footer={footer}
    >
      {isDrawing ? (
        <Fitted uri={uri}>
          {(size) => (
            <TraceSurface
              uri={uri}
              size={size}
              label={t('photoEditor.canvas')}
              onTraced={addTraced}
            >
              {(spots) => {
                const box = tracedBox(spots);
                return [...boxes, box && <SlotBox key="traced" box={box} tone="info" selected />];
              }}
            </TraceSurface>
          )}
        </Fitted>
      ) : (
        <ZoomableImage uri={uri} label={t('planograms.shelf')}>
          {boxes}
        </ZoomableImage>
      )}
      {sheet === 'grid' && (
        <GridSheet
          hasSlots={slots.length > 0}
          onGrid={(grid) => change(grid.map(slotAt))}
          onClose={() => setSheet(undefined)}
        />
      )}
      {sheet === 'product' && (
        <Picker
          title={t('planograms.chooseProduct')}
          source={PRODUCTS}
          onPick={({ id }) =>
            change(slots.map((slot) => (isChosen(slot) ? { ...slot, productId: id } : slot)))
          }
          onClose={() => setSheet(undefined)}
        />
      )}
    </FullDialog>
  );
}

const styles = StyleSheet.create({ hint: { minHeight: 38 } });
