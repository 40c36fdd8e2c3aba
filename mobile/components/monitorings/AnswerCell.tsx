import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Cell } from '@/services/entities/questionnaire';
import { space } from '@/styles/theme';
import { IconButton } from '../buttons/IconButton';
import { Input } from '../form/Input';
import { Row } from '../layout/Stack';
import { PhotoRow } from '../media/PhotoRow';
import { Chips, type Choice } from '../ui/Chips';
import { Text } from '../ui/Text';
import { useAnswering } from './answering';
import { LastAnswerNote, ShareNote } from './cellNotes';

/** One question, for one product or for the store. Only it redraws when it is answered. */
export function AnswerCell({ cell }: { cell: Cell }): ReactNode {
  const { t } = useTranslation();
  const { sheet, lastAnswers, openCamera } = useAnswering();
  const { value, photoIds, source } = useStore(sheet.entries, () => sheet.entryOf(cell.key));
  const fault = useStore(sheet.entries, () => sheet.faultOf(cell));
  const { question, product, topic } = cell;
  const { type, options } = question;
  const label = topic.category === null ? question.label : t('monitorings.total');
  const name = [label, product?.name ?? topic.category].filter(Boolean).join(', ');
  const last = lastAnswers?.[cell.key];

  /** The camera is when a phone most often kills an app, so everything is on disk first. */
  const shoot = (): Promise<void> => sheet.save().then(() => openCamera(cell));

  /** Tapping the chosen one again clears it. */
  function chips(choices: Choice<string>[]): ReactNode {
    return (
      <Chips
        wrap
        choices={choices}
        value={value}
        onChange={(next) => sheet.give(cell, next === value ? '' : next)}
      />
    );
  }

  function control(): ReactNode {
    if (type === 'choice')
      return chips(options?.map((option) => ({ value: option, label: option })) ?? []);
    if (type === 'bool')
      return chips([
        { value: 'true', label: t('monitorings.yes') },
        { value: 'false', label: t('monitorings.no') },
      ]);
    if (type === 'photo')
      return (
        <IconButton
          kind="secondary"
          icon="add-a-photo"
          label={t('media.addPhoto')}
          onPress={shoot}
        />
      );
    return (
      <View style={styles.number}>
        <Input
          aria-label={name}
          keyboardType="decimal-pad"
          selectTextOnFocus
          maxLength={20}
          invalid={Boolean(fault)}
          value={value}
          onChangeText={(text) => sheet.type(cell, text)}
          onBlur={() => sheet.saveNow()}
          end={
            type === 'number' ? (
              <IconButton icon="document-scanner" label={t('ocr.scan', { name })} onPress={shoot} />
            ) : (
              <Text color="muted" style={styles.unit}>
                {t('monitorings.cm')}
              </Text>
            )
          }
        />
      </View>
    );
  }

  return (
    <View role="group" aria-label={name} style={styles.cell}>
      <Row style={styles.line}>
        <View style={styles.label}>
          <Text>{label}</Text>
          {cell.totalKey ? <ShareNote cell={cell} /> : null}
          {source === 'carried' && (
            <Text variant="small" color="muted">
              {t('monitorings.carried')}
            </Text>
          )}
          {last && type !== 'photo' && <LastAnswerNote type={type} answer={last} />}
        </View>
        <View style={styles.control}>{control()}</View>
      </Row>
      {fault ? (
        <Text role="alert" variant="small" color="danger" align="right">
          {fault}
        </Text>
      ) : null}
      {photoIds.length > 0 && (
        <PhotoRow
          ids={photoIds}
          onAdd={(photo) => sheet.addPhoto(cell, photo)}
          onRemove={(id) => sheet.removePhoto(cell, id)}
        />
      )}
      {last && type === 'photo' && <LastAnswerNote type={type} answer={last} />}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { gap: space.xs },
  // Choices that do not fit beside their question go under it.
  line: { flexWrap: 'wrap', rowGap: 0 },
  label: { flexGrow: 1, flexBasis: 100 },
  control: { maxWidth: '100%' },
  number: { width: 136 },
  unit: { paddingRight: space.md },
});
