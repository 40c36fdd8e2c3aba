import {
  isAnswered,
  parseTypedNumber,
  Refusal,
  storedValue,
  sumLengths,
  topicKey,
  type ActivityStep,
} from '@shelfround/domain';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { t } from '@/locales';
import { describeError } from '../core/errors';
import type { FileContent } from '../core/media/heldFiles';
import { getRecord } from '../core/outbox/records';
import type { Store } from '../core/store';
import { monitoringType } from '../tables/monitorings';
import {
  addAnswerPhoto,
  getLastLengths,
  listVisitAnswers,
  removeAnswerPhoto,
  saveAnswers,
  type AnswerContent,
} from './answers';
import { listStoreProducts } from './assortments';
import { layOut, type Cell, type Questionnaire } from './questionnaire';
import { completeStep, getStep } from './steps';

/** A number is saved once typing pauses, so that 125 is one op and not three. */
const TYPING_PAUSE_MS = 400;

export const BLANK: AnswerContent = { value: '', photoIds: [], source: 'typed' };

/** By cell key. A number is as it was typed. */
type Entries = Record<string, AnswerContent | undefined>;

/** A monitoring being answered. Each cell watches its own entry, so an answer redraws no other. */
export class AnswerSheet {
  readonly entries: StoreApi<Entries>;
  private readonly unsaved = new Set<Cell>();
  private readonly saving = new Mutex();
  private timer: ReturnType<typeof setTimeout> | undefined;

  private constructor(
    private readonly store: Store,
    readonly step: ActivityStep,
    readonly layout: Questionnaire,
    entries: Entries,
    private readonly onError: (error: unknown) => void,
  ) {
    this.entries = createStore(() => entries);
  }

  static async open(
    store: Store,
    stepId: string,
    onError: (error: unknown) => void,
  ): Promise<AnswerSheet> {
    const step = await getStep(store, stepId);
    const monitoring = await getRecord(store, monitoringType, step.monitoringId ?? '');
    const layout = layOut(monitoring, await listStoreProducts(store, step.customerId));
    const entries: Entries = {};
    if (layout.shelves.size > 0) {
      const lengths = monitoring.questions.filter(({ type }) => type === 'share_of_shelf');
      const last = await getLastLengths(
        store,
        step,
        lengths.map(({ id }) => id),
      );
      for (const [key, answer] of Object.entries(last))
        entries[key] = answer && { ...BLANK, value: answer.value, source: 'carried' };
    }
    for (const answer of await listVisitAnswers(store, step.visitId))
      entries[topicKey(answer)] = answer;
    return new AnswerSheet(store, step, layout, entries, onError);
  }

  entryOf(key: string): AnswerContent {
    return this.entries.getState()[key] ?? BLANK;
  }

  /** 0 if it is empty or not a number. */
  lengthOf(key: string): number {
    return parseTypedNumber(this.entryOf(key).value) || 0;
  }

  countAnswered(): number {
    return this.layout.cells.filter(({ key }) => isAnswered(this.entryOf(key))).length;
  }

  /** A monitoring that asks only for photos of the store opens straight in the camera. */
  firstPhotoDue(): Cell | undefined {
    const { cells } = this.layout;
    if (cells.some(({ question }) => question.type !== 'photo' || question.perProduct))
      return undefined;
    return cells.find(({ key }) => !isAnswered(this.entryOf(key)));
  }

  /** What is wrong with a cell's entry, if anything. */
  faultOf(cell: Cell): string | undefined {
    const { fault } = this.read(cell);
    const parts = this.layout.shelves.get(cell.key)?.parts;
    if (fault || !parts) return fault;
    const sum = sumLengths(parts.map(({ key }) => this.lengthOf(key)).filter(Boolean));
    return sum > this.lengthOf(cell.key) ? t('monitorings.totalTooSmall', { sum }) : undefined;
  }

  give(cell: Cell, value: string, source: AnswerContent['source'] = 'typed'): void {
    this.enter(cell, value, source);
    this.saveNow();
  }

  type(cell: Cell, text: string): void {
    this.enter(cell, text, 'typed');
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.saveNow(), TYPING_PAUSE_MS);
  }

  saveNow(): void {
    this.save().catch(this.onError);
  }

  /** Answers given during one save go together in the next. So do those that failed to save. */
  save(): Promise<void> {
    clearTimeout(this.timer);
    return this.saving.runExclusive(async () => {
      const cells = [...this.unsaved];
      const given = cells.map((cell) => ({
        topic: cell.topic,
        content: { value: this.read(cell).value, source: this.entryOf(cell.key).source },
      }));
      this.unsaved.clear();
      try {
        if (given.length > 0) await saveAnswers(this.store, this.step, given);
      } catch (error) {
        cells.forEach((cell) => this.unsaved.add(cell));
        throw error;
      }
    });
  }

  async addPhoto({ key, topic }: Cell, photo: FileContent): Promise<void> {
    const photoIds = await addAnswerPhoto(this.store, this.step, topic, photo);
    this.entries.setState({ [key]: { ...BLANK, photoIds } });
  }

  async removePhoto({ key, topic }: Cell, id: string): Promise<void> {
    const photoIds = await removeAnswerPhoto(this.store, this.step, topic, id);
    this.entries.setState({ [key]: { ...BLANK, photoIds } });
  }

  /** Refuses while an entry is at fault, or nothing has been answered. */
  check(): void {
    for (const cell of this.layout.cells) {
      const fault = this.faultOf(cell);
      const name = cell.product?.name ?? (cell.topic.category || cell.question.label);
      if (fault) throw new Refusal('answer_at_fault', `${name}: ${fault}`);
    }
    if (this.layout.cells.length > 0 && this.countAnswered() === 0)
      throw new Refusal('nothing_answered', t('monitorings.nothingAnswered'));
  }

  /** Prefilled lengths become answers only here, once the user has had the chance to correct them. */
  async finish(): Promise<void> {
    this.check();
    for (const cell of this.layout.cells) {
      if (this.entryOf(cell.key).source === 'carried') this.unsaved.add(cell);
    }
    await this.save();
    await completeStep(this.store, this.step.id);
  }

  private enter(cell: Cell, value: string, source: AnswerContent['source']): void {
    this.entries.setState({ [cell.key]: { ...BLANK, value, source } });
    this.unsaved.add(cell);
  }

  /** Text that is no answer is stored as none: the 1.2 typed on the way to 1.2.3 was never meant. */
  private read({ key, question, topic }: Cell): { value: string; fault?: string } {
    try {
      return {
        value: storedValue(question, { category: topic.category, value: this.entryOf(key).value }),
      };
    } catch (error) {
      return { value: '', fault: describeError(error) };
    }
  }
}
