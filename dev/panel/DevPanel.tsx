import type { ReactNode } from 'react';
import { useConditions } from './conditions';
import { EventControls } from './EventControls';
import { PositionControls } from './PositionControls';

const PERMISSIONS = [
  ['allowsLocation', 'Allow location'],
  ['allowsCalendar', 'Allow calendar'],
  ['allowsCamera', 'Allow camera'],
] as const;

const STYLE = `
  #dev-panel { position: fixed; top: 64px; right: 0; z-index: 10; font: 13px system-ui;
    color-scheme: light dark; color: CanvasText; background: Canvas;
    border: 1px solid GrayText; border-right: 0; border-radius: 6px 0 0 6px; }
  #dev-panel summary { cursor: pointer; }
  #dev-panel:not([open]) summary { list-style: none; writing-mode: vertical-rl; padding: 8px 0; font-size: 10px; line-height: 11px; }
  #dev-panel[open] { width: 290px; max-height: 80vh; overflow: auto; padding: 8px; }
  #dev-panel :is(fieldset, form, div, label) { display: flex; flex-wrap: wrap; align-items: center; gap: 6px; }
  #dev-panel fieldset { margin-top: 8px; min-width: 0; }
`;

/** A tab at the page's edge that sets what the stand-ins tell the app. */
export function DevPanel(): ReactNode {
  const conditions = useConditions();
  return (
    <details id="dev-panel">
      <summary>Device</summary>
      <style>{STYLE}</style>
      <PositionControls />
      <fieldset>
        <legend>Permissions</legend>
        {PERMISSIONS.map(([name, label]) => (
          <label key={name}>
            <input
              type="checkbox"
              checked={conditions[name]}
              onChange={({ target }) => useConditions.setState({ [name]: target.checked })}
            />
            {label}
          </label>
        ))}
      </fieldset>
      <EventControls />
    </details>
  );
}
