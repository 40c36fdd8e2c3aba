import type { StaticScreenProps } from '@react-navigation/native';
import {
  handInSchema,
  money,
  Refusal,
  type DayReview,
  type HandIn,
  type VanLine,
} from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/form/FormScreen';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import { Panel } from '@/components/layout/Panel';
import { PendingScreen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { Row } from '@/components/layout/Stack';
import { CountRow } from '@/components/stock/CountRow';
import { useProfile, useSession } from '@/context/session';
import { useFaults } from '@/hooks/core/useFaults';
import { useSchemaForm } from '@/hooks/core/useSchemaForm';
import { useDayClose } from '@/hooks/dayClose/useDayClose';
import { checkDay, type DayCloseSummary } from '@/services/entities/dayCloses';
import { formatNumber } from '@/utils/format';

const schema = handInSchema
  .pick({ reason: true })
  .extend({ cashReceived: money, chequesReceived: money });

export function HandInScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useTranslation();
  const { query, review, nameOf } = useDayClose(route.params.id);
  if (!query.data || !review) return <PendingScreen title={t('dayClose.check')} query={query} />;
  return <HandInForm close={query.data} review={review} nameOf={nameOf} />;
}

type FormProps = { close: DayCloseSummary; review: DayReview; nameOf(productId: string): string };

function HandInForm({ close, review, nameOf }: FormProps): ReactNode {
  const { t } = useTranslation();
  const { store } = useSession();
  const { formatMoney } = useProfile();
  const { hasFaults, onFault } = useFaults();
  // Only what is expected to be nil is filled in: the rest must really be counted.
  const nilOrBlank = (expected: number): number | undefined => (expected === 0 ? 0 : undefined);
  const form = useSchemaForm(schema, {
    cashReceived: nilOrBlank(review.cash),
    chequesReceived: nilOrBlank(review.cheques),
    reason: '',
  });
  const [counts, setCounts] = useState<Record<string, number | null>>({});
  const countOf = ({ productId, expected }: VanLine): number | null =>
    (productId in counts ? counts[productId] : nilOrBlank(expected)) ?? null;

  async function save(values: Omit<HandIn, 'vanCount'>): Promise<void> {
    if (hasFaults || review.van.some((line) => countOf(line) === null))
      throw new Refusal('count_unfinished', t('dayClose.countAll'));
    await checkDay(
      store,
      close,
      {
        ...values,
        vanCount: review.van.map((line) => ({
          productId: line.productId,
          qty: countOf(line) ?? 0,
        })),
      },
      review,
    );
  }

  return (
    <FormScreen title={close.userName} form={form} onSave={save}>
      <Row gap="md" align="flex-start">
        <NumberField
          control={form.control}
          name="cashReceived"
          label={t('dayClose.cashHandedIn')}
          hint={t('dayClose.expectedIs', { figure: formatMoney(review.cash) })}
          flex={1}
        />
        <NumberField
          control={form.control}
          name="chequesReceived"
          label={t('dayClose.chequesHandedIn')}
          hint={t('dayClose.expectedIs', { figure: formatMoney(review.cheques) })}
          flex={1}
        />
      </Row>
      {review.van.length > 0 && (
        <Section
          title={t('dayClose.vanCount')}
          action={{
            label: t('dayClose.restAgrees'),
            onPress: () =>
              setCounts(
                Object.fromEntries(
                  review.van.map((line) => [line.productId, countOf(line) ?? line.expected]),
                ),
              ),
          }}
        >
          <Panel>
            {review.van.map((line) => (
              <CountRow
                key={line.productId}
                name={nameOf(line.productId)}
                detail={t('dayClose.expectedIs', { figure: formatNumber(line.expected) })}
                counted={countOf(line)}
                onChange={(counted) => setCounts({ ...counts, [line.productId]: counted })}
                onFault={onFault}
              />
            ))}
          </Panel>
        </Section>
      )}
      <TextField control={form.control} name="reason" label={t('dayClose.reason')} multiline />
    </FormScreen>
  );
}
