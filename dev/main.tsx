import { createRoot } from 'react-dom/client';

import { App } from '@/App';

import { chooseDocument, downloadDocument } from './browser/documents';
import { emulateFontScale } from './browser/fontScale';
import { persistFakes } from './browser/persistence';
import { createFakeServices, type FakeServices } from './fakes';
import { DevicePanel } from './panel/DevicePanel';
import { SCENARIOS } from './scenarios';

declare global {
  interface Window {
    /** Lets browser tests drive the device. */
    fakes: FakeServices;
  }
}

function getElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (!element) {
    throw new Error(`index.html has no element with id ${id}`);
  }
  return element;
}

async function startPreview(): Promise<void> {
  const url = new URL(window.location.href);
  const scenarioName = url.searchParams.get('scenario');
  const applyScenario = SCENARIOS[scenarioName ?? 'fresh-install'];
  if (!applyScenario) {
    getElement('app').textContent =
      `Unknown scenario "${scenarioName}". Use one of: ${Object.keys(SCENARIOS).join(', ')}.`;
    return;
  }

  const services = createFakeServices({
    chooseDocument,
    onDocumentSaved: downloadDocument,
  });
  window.fakes = services;
  applyScenario(services, url.searchParams);
  await persistFakes(services, scenarioName === null);

  // Without the scenario in the address, a reload acts as a restart of the app.
  url.searchParams.delete('scenario');
  url.searchParams.delete('itemCount');
  window.history.replaceState(null, '', url);

  const fontScale = url.searchParams.get('fontScale');
  if (fontScale !== null) {
    emulateFontScale(getElement('app'), Number(fontScale));
  }
  performance.mark('app-start');
  createRoot(getElement('app')).render(<App services={services} />);
  createRoot(getElement('panel')).render(<DevicePanel services={services} />);
}

void startPreview();
