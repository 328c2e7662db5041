import { useMemo } from 'react';

import { useTranslation } from '@/shared/i18n';
import { generateId } from '@/shared/utils/ids';

/** By key of `templates.starters`, which holds the texts. */
const STARTER_DOSES = {
  foamRoll: { durationSec: 600 },
  hipMobility: { durationSec: 720 },
  recoveryWalk: { durationSec: 1200 },
  calfRaises: { sets: 3, reps: 12 },
  gluteBridges: { sets: 2, reps: 12 },
  ankleBalance: { sets: 3, durationSec: 30 },
  upperBack: { sets: 2, reps: 8 },
  boxBreathing: { durationSec: 300 },
};

/** Ready-made exercises in the user's language, as Templates that are not saved yet. */
export function useStarterTemplates() {
  const { t } = useTranslation();
  return useMemo(
    () =>
      Object.entries(STARTER_DOSES).map(([key, dose]) => ({
        id: generateId(),
        title: t(`templates.starters.${key}.title`),
        description: t(`templates.starters.${key}.description`),
        steps: t(`templates.starters.${key}.steps`),
        videoUrl: null,
        sets: null,
        reps: null,
        durationSec: null,
        ...dose,
      })),
    [t],
  );
}
