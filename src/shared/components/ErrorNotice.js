import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { useTranslation } from '@/shared/i18n';

import { Notice } from './Notice';

/** Shows why a write failed; nothing while `error` is null. */
export function ErrorNotice({ error }) {
  const { describeError } = useTranslation();
  return (
    error && (
      <Notice accessible role="alert" tone="red" icon={CircleAlert} title={describeError(error)} />
    )
  );
}
