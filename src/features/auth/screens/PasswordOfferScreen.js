import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';

import { Button } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

import { HeroScreen } from '../components/HeroScreen';
import { IconIllustration } from '../components/IconIllustration';
import { PasswordSheet } from '../components/PasswordSheet';

/** Follows a magic sign-in, which is also the way back from a forgotten password. */
export function PasswordOfferScreen({ wasPasswordRevoked, onDone }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const textKey = wasPasswordRevoked ? 'revoked' : 'kept';

  return (
    <HeroScreen
      illustration={<IconIllustration icon={KeyRound} />}
      title={t(`auth.passwordOffer.${textKey}.title`)}
      message={t(`auth.passwordOffer.${textKey}.message`)}
    >
      <Button label={t('auth.passwordOffer.accept')} onPress={() => setIsSheetOpen(true)} />
      <Button variant="secondary" label={t('auth.passwordOffer.decline')} onPress={onDone} />
      {isSheetOpen && <PasswordSheet onSaved={onDone} onClose={() => setIsSheetOpen(false)} />}
    </HeroScreen>
  );
}
