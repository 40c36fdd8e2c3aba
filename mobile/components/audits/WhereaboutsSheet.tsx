import {
  isOnShopFloor,
  MAX_FACINGS,
  SHELF_LEVELS,
  STORE_PLACES,
  type ActivityStep,
} from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotices } from '@/context/notices';
import { useSession } from '@/context/session';
import type { ListedProduct } from '@/services/entities/assortments';
import { saveWhereabouts, type Whereabouts } from '@/services/entities/locationAudits';
import { workOwner } from '@/services/entities/visitWork';
import { locationAuditType } from '@/services/tables/audits';
import { Button } from '../buttons/Button';
import { Item } from '../data/Item';
import { Sheet } from '../dialogs/Sheet';
import { Field } from '../form/Field';
import { Stepper } from '../form/Stepper';
import { Attachments } from '../media/Attachments';
import { Chips } from '../ui/Chips';
import { Segments } from '../ui/Segments';

type Props = {
  step: ActivityStep;
  product: ListedProduct;
  stored: Whereabouts | undefined;
  onClose(): void;
};

export function WhereaboutsSheet({ step, product, stored, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { store } = useSession();
  const { notifyError } = useNotices();
  // Ahead of the database, so that quick taps on the stepper all count.
  const [facings, setFacings] = useState(stored?.facings ?? 0);

  function save(changes: Pick<Whereabouts, 'place'> & Partial<Whereabouts>): void {
    saveWhereabouts(store, step, product.id, { facings: facings || null, ...changes }).catch(
      notifyError,
    );
  }

  return (
    <Sheet title={product.name} onClose={onClose}>
      <Field label={t('locationAudits.place')}>
        <Chips
          wrap
          choices={STORE_PLACES.map((value) => ({
            value,
            label: t(`locationAudits.places.${value}`),
          }))}
          value={stored?.place}
          onChange={(place) => place && save({ place })}
        />
      </Field>
      {stored && isOnShopFloor(stored.place) && (
        <Field label={t('locationAudits.level')}>
          <Segments
            label={t('locationAudits.level')}
            choices={SHELF_LEVELS.map((value) => ({
              value,
              label: t(`locationAudits.levels.${value}`),
            }))}
            value={stored.shelfLevel}
            onChange={(shelfLevel) => save({ place: stored.place, shelfLevel })}
          />
          <Item
            title={t('locationAudits.facings')}
            end={
              <Stepper
                name={t('locationAudits.facings')}
                value={facings}
                max={MAX_FACINGS}
                onChange={(count) => {
                  setFacings(count);
                  save({ place: stored.place, facings: count || null });
                }}
              />
            }
          />
        </Field>
      )}
      {stored && <Attachments owner={workOwner(step, locationAuditType, product.id)} photosOnly />}
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
