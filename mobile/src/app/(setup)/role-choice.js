import { ROLES } from '@chairwell/common/enums/userEnums.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { RoleCard } from '../../components/auth/RoleCard';
import { Button } from '../../components/ui/Button';
import { Header } from '../../components/ui/Header';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { Text } from '../../components/ui/Text';
import { useRoleChange } from '../../hooks/useAccount';
import { useSignOut } from '../../hooks/useAuth';
import { useToast } from '../../hooks/useToast';
import { getEntryPath } from '../../utils/entryPath';

export default function RoleChoiceScreen() {
  const { t } = useTranslation('auth');
  const { showError } = useToast();
  const roleChange = useRoleChange();
  const signOut = useSignOut();

  function handleSelect(role) {
    roleChange.mutate(role, { onSuccess: () => router.replace(getEntryPath({ role })), onError: showError });
  }

  return (
    <Screen header={<Header hasBackButton={false} />}>
      <ScrollContent>
        <Text variant="headline" role="heading">
          {t('roleChoice.title')}
        </Text>
        {ROLES.map((role) => (
          <RoleCard
            key={role}
            role={role}
            disabled={roleChange.isPending}
            onPress={() => handleSelect(role)}
          />
        ))}
        <Notice icon="checkmark-circle-outline" tone="success" message={t('roleChoice.free')} />
        <Button variant="ghost" label={t('signOut')} onPress={signOut} />
      </ScrollContent>
    </Screen>
  );
}
