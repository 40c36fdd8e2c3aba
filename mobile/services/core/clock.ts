import { stateValue } from './localState';

export const savedClockOffset = stateValue('clockOffset', 0);

/** The server's time as this phone best knows it, so that a wrong clock wins and loses no edits. */
export class Clock {
  constructor(
    public offsetMs: number,
    /** The last time heard from the server. A clock that was reset since cannot go below it. */
    private earliest: string,
  ) {}

  now(): string {
    const time = new Date(Date.now() + this.offsetMs).toISOString();
    return time > this.earliest ? time : this.earliest;
  }

  /** The server read its clock at some moment during the request. The offset moves only if that contradicts it. */
  measure(serverTime: string, sentAt: number): void {
    this.earliest = serverTime;
    const [least, most] = [Date.parse(serverTime) - Date.now(), Date.parse(serverTime) - sentAt];
    if (least <= 0 && most >= 0) this.offsetMs = 0;
    else if (this.offsetMs < least || this.offsetMs > most)
      this.offsetMs = least > 0 ? least : most;
  }
}
