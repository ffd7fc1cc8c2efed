import Building2Icon from 'lucide-react-native/icons/building-2';
import CakeIcon from 'lucide-react-native/icons/cake';
import HouseIcon from 'lucide-react-native/icons/house';
import ImageIcon from 'lucide-react-native/icons/image';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import PhoneIcon from 'lucide-react-native/icons/phone';
import UserRoundIcon from 'lucide-react-native/icons/user-round';
import UsersIcon from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { Section } from '../../../components/ui/Card';
import { RowGroup, SwitchRow } from '../../../components/ui/ListRow';
import { Hint } from '../../../components/ui/Notice';
import { roundPosition } from '../../../lib/positions';
import { showErrorToast } from '../../../lib/toasts';
import { useLocationRequest } from '../useLocationRequest';

const FIELD_ICONS = {
  phone: PhoneIcon,
  dob: CakeIcon,
  city: Building2Icon,
  photo: ImageIcon,
  fatherName: UsersIcon,
  gender: UserRoundIcon,
  family: HouseIcon,
};

function LocationSharingRow({ preferences, onChange, requiresNetwork }) {
  const { t } = useTranslation();
  const { isLocating, requestPosition } = useLocationRequest();
  const isCityHidden = preferences.privacy.city === 'none';
  const description = t(isCityHidden ? 'fieldErrors.city_hidden' : 'privacy.shareLocationHint');

  async function handleChange(shareLocation) {
    if (isCityHidden) {
      showErrorToast(description);
    } else if (shareLocation) {
      const position = await requestPosition();
      if (position) onChange({ shareLocation, ...roundPosition(position) });
    } else {
      onChange({ shareLocation });
    }
  }

  return (
    <SwitchRow
      icon={MapPinIcon}
      title={t('privacy.shareLocation')}
      subtitle={isLocating ? t('permissions.locating') : description}
      isOn={preferences.shareLocation}
      disabled={isLocating}
      requiresNetwork={requiresNetwork}
      onChange={handleChange}
    />
  );
}

/** `onChange` receives a partial body of `PATCH /me`. */
export function PrivacyChoices({ preferences, onChange, requiresNetwork }) {
  const { t } = useTranslation();
  return (
    <>
      <Hint>{t('privacy.alwaysShown')}</Hint>
      <Section title={t('privacy.details')}>
        <RowGroup>
          {Object.entries(FIELD_ICONS).map(([fieldName, icon]) => (
            <SwitchRow
              key={fieldName}
              icon={icon}
              title={t(`profile.${fieldName}`)}
              subtitle={t(`privacy.visibility.${preferences.privacy[fieldName]}`)}
              isOn={preferences.privacy[fieldName] === 'everyone'}
              requiresNetwork={requiresNetwork}
              onChange={(isShown) =>
                onChange({ privacy: { [fieldName]: isShown ? 'everyone' : 'none' } })
              }
            />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('privacy.reachingYou')}>
        <RowGroup>
          <LocationSharingRow
            preferences={preferences}
            requiresNetwork={requiresNetwork}
            onChange={onChange}
          />
          <SwitchRow
            icon={MessageCircleIcon}
            title={t('privacy.allowChat')}
            subtitle={t(preferences.allowChat ? 'privacy.chatOn' : 'privacy.chatOff')}
            isOn={preferences.allowChat}
            requiresNetwork={requiresNetwork}
            onChange={(allowChat) => onChange({ allowChat })}
          />
        </RowGroup>
      </Section>
    </>
  );
}
