import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CellGroup } from '@/services/entities/questionnaire';
import { StatusPill } from '../assortments/StatusChips';
import { Card } from '../data/Card';
import { Panel } from '../layout/Panel';
import { Section } from '../layout/Section';
import { AnswerCell } from './AnswerCell';

export const GroupCard = memo(function GroupCard({ group }: { group: CellGroup }): ReactNode {
  const { t } = useTranslation();
  // Keyed by place, so that the list can reuse a card's fields for another product.
  const cells = group.cells.map((cell, index) => <AnswerCell key={index} cell={cell} />);
  if (group.kind === 'product')
    return (
      <Card title={group.product.name} pill={<StatusPill status={group.product.status} />}>
        {cells}
      </Card>
    );
  const panel = cells.length > 0 && <Panel padded>{cells}</Panel>;
  if (group.kind === 'general') return panel;
  return <Section title={group.name || t('monitorings.noCategory')}>{panel}</Section>;
});
