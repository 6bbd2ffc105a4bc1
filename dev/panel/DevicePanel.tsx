import type { SectionProps } from './controls';
import { AlertsSection } from './sections/AlertsSection';
import { CameraSection } from './sections/CameraSection';
import { FieldSection } from './sections/FieldSection';
import { FilesSection } from './sections/FilesSection';
import { SystemSection } from './sections/SystemSection';

/** Drives the fakes, as a phone's hardware and settings would. */
export function DevicePanel({ services }: SectionProps) {
  return (
    <>
      <h1>Device</h1>
      <div className="sections">
        <SystemSection services={services} />
        <FieldSection services={services} />
        <CameraSection services={services} />
        <AlertsSection services={services} />
        <FilesSection services={services} />
      </div>
    </>
  );
}
