import type { HistoryKind } from '@health-trends/core/localHealth';
import { useState } from 'react';
import { Choice, FilePicker, Hint } from '../controls';
import { loadExport, loadSample } from '../loadSamples';
import { usePanel, usePhone, type Source } from '../panel.store';

const SAMPLES: { kind: HistoryKind; name: string; detail: string }[] = [
  { kind: 'watch', name: 'Watch wearer', detail: 'Sleep, heart and workouts' },
  { kind: 'phone', name: 'Phone only', detail: 'Steps, with no watch' },
  { kind: 'new', name: 'New user', detail: 'A watch for a few days' },
];

const LENGTHS = [
  { value: '', label: 'Standard' },
  { value: '30', label: '30 days' },
  { value: '365', label: '1 year' },
  { value: '1826', label: '5 years' },
  { value: '3653', label: '10 years' },
];

const longDate = (date: string) =>
  new Date(date).toLocaleDateString('en-GB', { dateStyle: 'medium', timeZone: 'UTC' });

function LoadedSource({ source }: { source: Source }) {
  if (source.kind !== 'export') return <>Showing invented data since {longDate(source.first)}.</>;
  const { name, first, last, skippedRecords: skipped } = source;
  return (
    <>
      Showing <b>{name}</b>, {longDate(first)} to {longDate(last)}.
      {skipped > 0 &&
        ` Skipped ${skipped.toLocaleString('en-GB')} unreadable record${skipped > 1 ? 's' : ''}.`}
    </>
  );
}

function Outcome({ source }: { source: Source | null }) {
  const { loading, error } = usePanel();
  return (
    <>
      {error && (
        <p role="alert" className="pv-note" data-tone="danger">
          {error} {source && 'The earlier data is still in place.'}
        </p>
      )}
      <p role="status" className="pv-note" data-tone={source && !loading ? 'success' : 'accent'}>
        {loading && `${loading.label}…`}
        {loading && <progress aria-label={loading.label} value={loading.share ?? undefined} />}
        {!loading && source && <LoadedSource source={source} />}
        {!loading &&
          !source &&
          'Start here. This phone has no health data yet: pick a sample or load your own.'}
      </p>
    </>
  );
}

export function HealthDataSection() {
  const source = usePhone((phone) => phone.source);
  const isLoading = usePanel((panel) => panel.loading !== null);
  const [length, setLength] = useState('');

  function showSample(kind: HistoryKind, days: string) {
    void loadSample(kind, { days: days ? Number(days) : undefined });
  }

  function changeLength(days: string) {
    setLength(days);
    if (source && source.kind !== 'export') showSample(source.kind, days);
  }

  return (
    <section className="pv-card pv-stack" aria-labelledby="preview-data">
      <h2 id="preview-data">Health data</h2>
      <Outcome source={source} />
      <fieldset className="pv-stack" disabled={isLoading}>
        <div className="pv-samples">
          {SAMPLES.map(({ kind, name, detail }) => (
            <button
              key={kind}
              type="button"
              aria-label={`Sample: ${name}`}
              aria-pressed={source?.kind === kind}
              onClick={() => showSample(kind, length)}
            >
              <small>Sample</small>
              <b>{name}</b>
              <span>{detail}</span>
            </button>
          ))}
        </div>
        <Choice label="Sample length" value={length} options={LENGTHS} onChange={changeLength} />
        <FilePicker
          label="Load an Apple Health export"
          accept=".zip,.xml"
          isPrimary
          onPick={([file]) => file && loadExport(file)}
        />
      </fieldset>
      <Hint>
        In the Health app, tap your picture, then Export All Health Data. The zip or its export.xml is read in
        this browser and is not uploaded.
      </Hint>
    </section>
  );
}
