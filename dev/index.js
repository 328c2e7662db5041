import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

// Each app is required lazily, because device libraries fail on import in a browser.
const DevApp =
  Platform.OS === 'web' ? require('./PreviewApp').PreviewApp : require('./DevPhoneApp').DevPhoneApp;

registerRootComponent(DevApp);
