import { IconAvatar } from '@/shared/components';

import { RingBackdrop } from './RingBackdrop';

export function IconIllustration({ icon, tone }) {
  return (
    <RingBackdrop tone={tone}>
      <IconAvatar icon={icon} tone={tone} size={120} />
    </RingBackdrop>
  );
}
