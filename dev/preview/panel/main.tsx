import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { DeviceSection } from './DeviceSection';
import { LoginsSection, MessagesSection, SampleSections } from './SampleSections';
import { ActionsSection, ClockSection, FailureModesSection } from './ServerSections';

createRoot(document.getElementById('panel')!).render(
  <QueryClientProvider client={new QueryClient()}>
    <LoginsSection />
    <MessagesSection />
    <DeviceSection />
    <ClockSection />
    <FailureModesSection />
    <ActionsSection />
    <SampleSections />
  </QueryClientProvider>
);
