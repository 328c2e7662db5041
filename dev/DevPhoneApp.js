import { deviceAdapters } from '@/adapters';
import { App } from '@/App';

/** The real adapters against the dev server, which speaks plain HTTP. */
export function DevPhoneApp() {
  return (
    <App
      apiUrl={process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:4000'}
      adapters={deviceAdapters}
    />
  );
}
