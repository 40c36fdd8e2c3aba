/** A longer pause starts a new run of keys. */
const PAUSE_MS = 300;
/** Nobody types this fast on a phone. */
const MS_PER_KEY = 80;
const SHORTEST_CODE = 5;
/** As long as an EAN-8, which no quantity is. */
const NO_QUANTITY = 8;

/** Tells a keyboard-type scanner from a person, by how a text field's content grows. */
export class KeyBurst {
  private before = '';
  private start = 0;
  private text = '';
  private firstAt = 0;
  private lastAt = -Infinity;
  private isSelected = false;

  /** The field's whole text is selected, so the next key replaces it. */
  selectAll(): void {
    this.isSelected = true;
  }

  change(shown: string, text: string, now: number): void {
    if (now - this.lastAt > PAUSE_MS) {
      // On a phone, the last code may not have been cleared from the field yet.
      const kept = [this.text, shown].find(
        (old) => old && text.length > old.length && text.startsWith(old),
      );
      this.before = shown;
      this.start = this.isSelected ? 0 : (kept?.length ?? 0);
      this.firstAt = now;
    }
    this.isSelected = false;
    this.text = text;
    this.lastAt = now;
  }

  /** At Enter: the code, and what the field held before it. Null if a person was typing. */
  enter(now: number, isQuantity = false): { code: string; before: string } | null {
    const code = this.text.slice(this.start).trim();
    const isFast =
      code.length >= SHORTEST_CODE &&
      now - this.lastAt <= PAUSE_MS &&
      now - this.firstAt <= code.length * MS_PER_KEY;
    // A busy phone hears even a scanner's keys slowly.
    const isScan = isFast || (isQuantity && code.length >= NO_QUANTITY);
    this.lastAt = -Infinity;
    return isScan ? { code, before: this.before } : null;
  }
}
