import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useSupportContact } from '../../hooks/useAccount';
import { useToast } from '../../hooks/useToast';
import { MenuCard } from '../ui/MenuCard';
import { MenuRow } from '../ui/MenuRow';

export function SupportContactCard() {
  const { t } = useTranslation('settings');
  const { showError } = useToast();
  const { data: contact, isFetching, refetch } = useSupportContact();

  function composeEmail() {
    Linking.openURL(`mailto:${contact.supportEmail}`).catch(() =>
      showError({ code: 'no_mail_app', details: contact }),
    );
  }

  return (
    <MenuCard>
      <MenuRow
        icon="mail-outline"
        tone="accent"
        label={t('about.contact')}
        description={contact?.supportEmail ?? t(isFetching ? 'common:loading' : 'common:errors.unreachable')}
        onPress={contact ? composeEmail : () => refetch()}
      />
    </MenuCard>
  );
}
