import type { CSSProperties, ReactElement } from 'react';
import { useStore } from 'zustand';
import { conditionsStore, ENTITLEMENT_STATUSES } from '../standIns/conditions';

const SLOW_CALL_MS = 3000;

const JOURNALS = [
  { label: 'Start empty', search: '' },
  { label: 'Load a 120-day demo', search: '?demo=120' },
  { label: 'Load a ten-year demo', search: '?demo=3650' },
];

const SWITCHES = [
  { key: 'isOffline', label: 'Offline' },
  { key: 'isPermissionDenied', label: 'Deny permissions' },
  { key: 'isFailing', label: 'Fail calls' },
] as const;

async function replaceJournal(search: string): Promise<void> {
  if (!window.confirm('Replace the journal in this browser?')) return;
  localStorage.clear();
  for (const { name } of await indexedDB.databases()) {
    if (name) indexedDB.deleteDatabase(name);
  }
  window.location.assign(`${window.location.pathname}${search}`);
}

export function DevPanel(): ReactElement {
  const conditions = useStore(conditionsStore);
  return (
    <details style={PANEL_STYLE}>
      <summary>Dev</summary>
      <div style={{ display: 'grid', gap: 8, padding: 8 }}>
        {JOURNALS.map(({ label, search }) => (
          <button key={label} onClick={() => replaceJournal(search)}>
            {label}
          </button>
        ))}
        <select
          aria-label="Entitlement"
          value={conditions.entitlement ?? ''}
          onChange={({ target }) =>
            conditionsStore.setState({
              entitlement: ENTITLEMENT_STATUSES.find((status) => status === target.value) ?? null,
            })
          }
        >
          <option value="">Entitlement: by purchase</option>
          {ENTITLEMENT_STATUSES.map((status) => (
            <option key={status} value={status}>{`Entitlement: ${status}`}</option>
          ))}
        </select>
        {SWITCHES.map(({ key, label }) => (
          <label key={key}>
            <input
              type="checkbox"
              checked={conditions[key]}
              onChange={({ target }) => conditionsStore.setState({ [key]: target.checked })}
            />
            {label}
          </label>
        ))}
        <label>
          <input
            type="checkbox"
            checked={conditions.delayMs > 0}
            onChange={({ target }) =>
              conditionsStore.setState({ delayMs: target.checked ? SLOW_CALL_MS : 0 })
            }
          />
          Delay calls
        </label>
      </div>
    </details>
  );
}

const PANEL_STYLE: CSSProperties = {
  position: 'fixed',
  top: 0,
  left: 0,
  padding: '0 6px',
  borderBottomRightRadius: 8,
  background: '#1a1a2e',
  color: '#ffffff',
  font: '12px system-ui',
};
