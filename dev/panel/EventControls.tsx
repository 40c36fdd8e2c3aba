import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { formatMoment } from '@/utils/format';
import { useConditions } from './conditions';

function add(form: FormData): void {
  const allDay = form.has('allDay');
  const [start, end] = [dayjs(String(form.get('start'))), dayjs(String(form.get('end')))];
  const event = {
    id: crypto.randomUUID(),
    title: String(form.get('title')),
    start: (allDay ? start.startOf('day') : start).toISOString(),
    end: (allDay ? end.endOf('day') : end).toISOString(),
    allDay,
  };
  useConditions.setState(({ events }) => ({ events: [...events, event] }));
}

export function EventControls(): ReactNode {
  const { events } = useConditions();
  const today = dayjs().format('YYYY-MM-DD');
  return (
    <fieldset>
      <legend>Calendar events</legend>
      {events.map(({ id, title, start }) => (
        <div key={id}>
          {title}, {formatMoment(start)}
          <button
            onClick={() =>
              useConditions.setState({ events: events.filter((one) => one.id !== id) })
            }
          >
            Remove event
          </button>
        </div>
      ))}
      <form action={add}>
        <input name="title" aria-label="Event title" placeholder="Title" required />
        <label>
          From <input name="start" type="datetime-local" defaultValue={`${today}T09:00`} required />
        </label>
        <label>
          To <input name="end" type="datetime-local" defaultValue={`${today}T10:00`} required />
        </label>
        <label>
          <input name="allDay" type="checkbox" /> All day
        </label>
        <button>Add event</button>
      </form>
    </fieldset>
  );
}
