import { isAvailabilityQuestion, type Question } from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/context/session';
import { Button } from '../buttons/Button';
import { IconButton } from '../buttons/IconButton';
import { Item } from '../data/Item';
import { Field } from '../form/Field';
import { Panel } from '../layout/Panel';
import { Row, Stack } from '../layout/Stack';
import type { IconName } from '../ui/Icon';
import { QuestionSheet, type QuestionDraft } from './QuestionSheet';

const ICONS: Record<Question['type'], IconName> = {
  bool: 'rule',
  number: 'pin',
  choice: 'list',
  photo: 'photo-camera',
  share_of_shelf: 'straighten',
};

type Props = {
  questions: Question[];
  hint?: string;
  error?: string;
  onChange(questions: Question[]): void;
};

export function QuestionList({ questions, onChange, ...notes }: Props): ReactNode {
  const { t } = useTranslation();
  const { store } = useSession();
  const [draft, setDraft] = useState<QuestionDraft>();
  const draftAt = questions.findIndex(({ id }) => id === draft?.id);
  const without = (id: string): Question[] => questions.filter((other) => other.id !== id);

  function put(question: Question, index: number): void {
    const others = without(question.id);
    onChange([...others.slice(0, index), question, ...others.slice(index)]);
  }

  function describe(question: Question): string {
    const { type, perProduct, goal } = question;
    return [
      t(`questions.types.${type}`),
      t(perProduct ? 'questions.each' : 'questions.once'),
      isAvailabilityQuestion(question) && t('questions.isAvailability'),
      goal && t('questions.hasGoal', { goal }),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <Field label={t('questions.heading')} {...notes}>
      {questions.length > 0 && (
        <Panel>
          {questions.map((question, index) => (
            <Row key={question.id} gap="xs">
              <Stack flex={1}>
                <Item
                  icon={ICONS[question.type]}
                  title={question.label}
                  subtitle={describe(question)}
                  end={false}
                  onPress={() => setDraft(question)}
                />
              </Stack>
              {index > 0 && (
                <IconButton
                  icon="arrow-upward"
                  label={t('questions.moveUp', { name: question.label })}
                  onPress={() => put(question, index - 1)}
                />
              )}
            </Row>
          ))}
        </Panel>
      )}
      <Button
        kind="secondary"
        icon="add"
        label={t('questions.add')}
        onPress={() => setDraft({ id: store.newId(), label: '', type: 'bool', perProduct: true })}
      />
      {draft && (
        <QuestionSheet
          draft={draft}
          onSave={(question) => put(question, draftAt < 0 ? questions.length : draftAt)}
          onRemove={draftAt < 0 ? undefined : () => onChange(without(draft.id))}
          onClose={() => setDraft(undefined)}
        />
      )}
    </Field>
  );
}
