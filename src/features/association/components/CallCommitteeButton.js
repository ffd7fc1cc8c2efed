import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/Button';
import { callPhone } from '../../../lib/externalApps';
import { useAssociation } from '../api';

/** Renders nothing if the server has no contact phone. */
export function CallCommitteeButton({ component: ButtonComponent = Button, ...buttonProps }) {
  const { t } = useTranslation();
  const contactPhone = useAssociation().data?.contactPhone;
  if (!contactPhone) return null;
  return (
    <ButtonComponent
      label={t('association.callCommittee')}
      onPress={() => callPhone(contactPhone)}
      {...buttonProps}
    />
  );
}
