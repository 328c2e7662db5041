import NetInfo from '@react-native-community/netinfo';

import { returnToForeground } from '../../test/foreground';
import { observeDeviceState } from './connectivity';

test('the network state is read again on return to the foreground', async () => {
  observeDeviceState();

  await returnToForeground();

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
