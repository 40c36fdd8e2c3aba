import { useNavigation } from '@react-navigation/native';
import { distanceM, groupBy, hasPin, isOnShopFloor, type VisitReview } from '@shelfround/domain';
import { t } from '@/locales';
import type { ReactNode } from 'react';
import { useProfile } from '@/context/session';
import { formatAnswer } from '@/utils/answers';
import { formatDistance } from '@/utils/distance';
import { formatPoint, formatTime, joinFacts } from '@/utils/format';
import { Item } from '../data/Item';
import { Meter } from '../data/Meter';
import { Panel } from '../layout/Panel';
import { Section } from '../layout/Section';
import { PhotoRow } from '../media/PhotoRow';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { ScorePill } from './ScorePill';

type Props = { review: VisitReview };
type Place = { lat: number | null; lng: number | null };

export const DOCUMENT_SCREENS = {
  order: 'OrderDetail',
  return: 'ReturnDetail',
  payment: 'CollectionDetail',
} as const;

/** Where work was done: the furthest of its places from the store's pin. */
function whereDone(store: Place, places: Place[]): string | null {
  const points = places.filter((place) => hasPin(place));
  if (!points[0]) return null;
  if (!hasPin(store)) return formatPoint(points[0]);
  return t('review.away', {
    distance: formatDistance(Math.max(...points.map((point) => distanceM(point, store)))),
  });
}

function WhereNote({ store, places }: { store: Place; places: Place[] }): ReactNode {
  const where = whereDone(store, places);
  return where ? (
    <Text variant="small" color="muted">
      {where}
    </Text>
  ) : null;
}

export function ReviewedAnswers({ review: { answers, customer } }: Props): ReactNode {
  const sorted = [...answers].sort(
    (a, b) =>
      a.label.localeCompare(b.label) || (a.productName ?? '').localeCompare(b.productName ?? ''),
  );
  return [...groupBy(sorted, ({ monitoringName }) => monitoringName)].map(([name, given]) => (
    <Section key={name} title={name}>
      <WhereNote store={customer} places={given} />
      <Panel>
        {given.map(({ id, label, type, value, productName, category, source, photoIds }) => (
          <Meter
            key={id}
            title={
              category === null
                ? (productName ?? label)
                : t('review.categoryTotal', { name: category })
            }
            figure={formatAnswer(type, value)}
            note={joinFacts(
              productName && label,
              source !== 'typed' && t(`review.sources.${source}`),
            )}
          >
            {photoIds.length > 0 && <PhotoRow ids={photoIds} />}
          </Meter>
        ))}
      </Panel>
    </Section>
  ));
}

export function ReviewedAudits({
  review: { checks, locations, assets, customer },
}: Props): ReactNode {
  return (
    <>
      {checks.length > 0 && (
        <Section title={t('planograms.one')}>
          <WhereNote store={customer} places={checks} />
          <Panel>
            {checks.map(({ id, name, score, finished, wrongProducts }) => (
              <Item
                key={id}
                title={name || t('planograms.one')}
                subtitle={joinFacts(
                  !finished && t('review.unfinished'),
                  wrongProducts.length > 0 &&
                    t('review.wrongSlots', { names: wrongProducts.join(', ') }),
                )}
                end={<ScorePill score={score} />}
              />
            ))}
          </Panel>
        </Section>
      )}
      {locations.length > 0 && (
        <Section title={t('locationAudits.title')}>
          <WhereNote store={customer} places={locations} />
          <Panel>
            {locations.map(({ id, productName, place, shelfLevel, facings }) => (
              <Item
                key={id}
                title={productName}
                subtitle={joinFacts(
                  shelfLevel && t(`locationAudits.levels.${shelfLevel}`),
                  facings !== null && t('locationAudits.facingCount', { count: facings }),
                )}
                end={
                  <Pill
                    label={t(`locationAudits.places.${place}`)}
                    tone={isOnShopFloor(place) ? 'neutral' : 'danger'}
                  />
                }
              />
            ))}
          </Panel>
        </Section>
      )}
      {assets.length > 0 && (
        <Section title={t('assets.audit')}>
          <WhereNote store={customer} places={assets} />
          <Panel>
            {assets.map(({ id, type, barcode, condition, method, finding }) => (
              <Item
                key={id}
                title={joinFacts(type, barcode)}
                subtitle={joinFacts(
                  finding !== 'expected' && t(`assets.findings.${finding}`),
                  method && t(`assets.methods.${method}`),
                )}
                end={
                  <Pill
                    label={t(`assets.conditions.${condition}`)}
                    tone={condition === 'ok' ? 'success' : 'danger'}
                  />
                }
              />
            ))}
          </Panel>
        </Section>
      )}
    </>
  );
}

export function ReviewedDocuments({ review: { documents, customer } }: Props): ReactNode {
  const navigation = useNavigation();
  const { formatMoney } = useProfile();
  if (documents.length === 0) return null;
  return (
    <Section title={t('review.documents')}>
      <Panel>
        {documents.map((one) => (
          <Item
            key={one.id}
            title={joinFacts(t(`review.kinds.${one.kind}`), one.number)}
            subtitle={joinFacts(formatTime(one.at), whereDone(customer, [one]))}
            end={
              <Text variant="label" color="accent">
                {formatMoney(one.amount)}
              </Text>
            }
            onPress={() => navigation.navigate(DOCUMENT_SCREENS[one.kind], { id: one.id })}
          />
        ))}
      </Panel>
    </Section>
  );
}

export function ReviewedPhotos({ review: { photos, customer } }: Props): ReactNode {
  if (photos.length === 0) return null;
  return (
    <Section title={t('gallery.title')}>
      <WhereNote store={customer} places={photos} />
      <PhotoRow ids={photos.map(({ id }) => id)} />
    </Section>
  );
}
