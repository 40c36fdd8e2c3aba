import type { Fields } from '@shelfround/domain';
import { sampleId, type Actor } from './actor.ts';
import { timeAt } from './calendar.ts';
import { BAY_PRODUCTS, CORE, IDS, LAUNCH_AGO, NAMES, type Store } from './catalogue.ts';
import { chance, pick } from './chance.ts';
import { drawBay } from './pictures.ts';

export type Call = { id: string; rep: Actor; store: Store; ago: number; hour: number };

/** Records what the rep found, and gives the steps that this completes. */
export function checkShelves(
  { id: visitId, rep, store, ago, hour }: Call,
  missingIds: string[],
): Fields[] {
  const roll = (...parts: (string | number)[]): number => chance(visitId, ...parts);
  const work = {
    visitId,
    lat: store.lat + 0.0001,
    lng: store.lng,
    updatedAt: timeAt(ago, hour + 0.1),
  };
  const steps: Fields[] = [
    { type: 'monitoring', monitoringId: IDS.shelfCheck, title: NAMES.shelfCheck, mandatory: true },
    { type: 'planogram', subjectId: IDS.planogram, title: NAMES.planogram },
  ];

  function record(entity: string, key: string, fields: Fields): string {
    const id = sampleId(visitId, entity, key);
    rep.create(entity, { ...work, id, ...fields });
    return id;
  }

  for (const { id: productId } of CORE)
    record('answer', productId, {
      questionId: 'on-shelf',
      productId,
      value: String(!missingIds.includes(productId)),
    });
  record('answer', 'total', { questionId: 'space', category: 'Soft drinks space', value: '360' });
  record('answer', 'space', {
    questionId: 'space',
    value: String(80 + 5 * Math.floor(roll('space') * 14)),
  });
  record('answer', 'price', {
    questionId: 'cola-price',
    value: pick(['1.19', '1.29', '1.39', '1.49'], chance(store.id) * 4),
  });
  record('planogramCheck', 'bay', {
    planogramId: IDS.planogram,
    slotResults: BAY_PRODUCTS.map(({ id }, at) => ({
      slotId: `slot-${at}`,
      compliant: !missingIds.includes(id) && roll('slot', at) < store.area.care,
    })),
  });

  if (ago <= LAUNCH_AGO) {
    const photoId = sampleId(visitId, 'photo');
    record('answer', 'display', {
      questionId: 'display',
      value: pick(
        ['Entrance', 'Checkout', 'Drinks aisle', 'Drinks aisle', 'Not up'],
        roll('display') * 5,
      ),
    });
    const ownerId = record('answer', 'photo', { questionId: 'display-photo', photoIds: [photoId] });
    rep.attach(
      { ...work, id: photoId, ownerType: 'answer', ownerId },
      drawBay(missingIds, 0.8 + roll('light') / 4),
    );
    steps.push({ type: 'monitoring', monitoringId: IDS.launch, title: NAMES.launch });
  }

  if (roll('audit') < 0.15) {
    for (const { id: productId } of CORE) {
      const found = {
        place: pick(['main_shelf', 'main_shelf', 'cooler'], roll('place', productId) * 3),
        shelfLevel: 'eye',
        facings: 4,
      };
      record('locationAudit', productId, {
        productId,
        ...(missingIds.includes(productId) ? { place: 'back_room' } : found),
      });
    }
    steps.push({ type: 'location_audit' });
  }

  if (store.cooler && ago < 5) {
    const { id: assetId, barcode } = store.cooler;
    record('assetAudit', assetId, {
      assetId,
      barcode,
      method: 'scanned',
      condition: roll('cooler') < 0.15 ? 'damaged' : 'ok',
    });
    steps.push({ type: 'asset_audit' });
  }
  return steps;
}
