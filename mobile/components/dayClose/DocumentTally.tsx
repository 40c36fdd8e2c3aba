import type { DeclaredDocument } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OwnDocument } from '@/services/entities/dayCloses';
import { Item } from '../data/Item';
import { Panel } from '../layout/Panel';
import { Section } from '../layout/Section';
import { Banner } from '../ui/Banner';
import { Pill } from '../ui/Pill';

type Problem = DeclaredDocument & { state: 'missing' | 'refused' | 'unsent'; message: string };

/** The documents that this phone has not got through to the server. */
export function unsentProblems(documents: OwnDocument[]): Problem[] {
  return documents
    .filter(({ status }) => status !== 'accepted')
    .map((document) => ({
      ...document,
      state: document.status === 'failed' ? 'refused' : 'unsent',
      message: document.label,
    }));
}

/** How many of a day's documents the server has, naming each that it has not. */
export function DocumentTally({
  total,
  problems,
}: {
  total: number;
  problems: Problem[];
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('dayClose.documents')}>
      <Banner
        tone={problems.length > 0 ? 'warning' : 'success'}
        message={
          total === 0
            ? t('dayClose.noDocuments')
            : t('dayClose.received', { received: total - problems.length, total })
        }
      />
      {problems.length > 0 && (
        <Panel>
          {problems.map(({ opId, entity, number, state, message }) => (
            <Item
              key={opId}
              title={`${t(`entities.${entity}`)} ${number}`}
              subtitle={message}
              end={
                <Pill
                  tone={state === 'refused' ? 'danger' : 'warning'}
                  label={t(`dayClose.states.${state}`)}
                />
              }
            />
          ))}
        </Panel>
      )}
    </Section>
  );
}
