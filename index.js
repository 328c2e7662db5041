import { registerRootComponent } from 'expo';

import { deviceAdapters } from '@/adapters';
import { requireHttpsUrl } from '@/api/apiUrl';
import { App } from '@/App';

const apiUrl = requireHttpsUrl(process.env.EXPO_PUBLIC_API_URL);

function PhoneApp() {
  return <App apiUrl={apiUrl} adapters={deviceAdapters} />;
}

registerRootComponent(PhoneApp);
