import { usePanel, usePhone } from './panel.store';
import { ClockSection } from './sections/Clock.section';
import { HealthAccessSection } from './sections/HealthAccess.section';
import { HealthDataSection } from './sections/HealthData.section';
import { BillingSection } from './sections/Billing.section';
import { PhotosSection } from './sections/Photos.section';
import { LibrarySection } from './sections/Library.section';
import { PhoneSection } from './sections/Phone.section';

const close = () => usePanel.setState({ isOpen: false });

export function Panel() {
  const isOpen = usePanel((panel) => panel.isOpen);
  const hasData = usePhone((phone) => phone.source !== null);
  return (
    <aside
      aria-label="Preview controls"
      data-open={isOpen}
      onKeyDown={({ key }) => key === 'Escape' && close()}
    >
      <button
        type="button"
        className="pv-handle"
        aria-label={hasData ? 'Preview controls' : 'Load health data: preview controls'}
        aria-expanded={isOpen}
        data-inviting={!hasData}
        onClick={() => usePanel.setState({ isOpen: true })}
      >
        <span>{!hasData && 'Load health data'}</span>
      </button>
      <div className="pv-panel">
        <header>
          <h1>Health Trends</h1>
          <button type="button" className="pv-action pv-close" onClick={close}>
            Back to the app
          </button>
          <p className="pv-hint">
            The iPhone app, running in your browser. This panel plays the rest of the phone.
          </p>
        </header>
        <HealthDataSection />
        <div className="pv-card pv-sections">
          <ClockSection />
          <HealthAccessSection />
          <BillingSection />
          <PhotosSection />
          <LibrarySection />
          <PhoneSection />
        </div>
      </div>
    </aside>
  );
}
