import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSignOut } from '../../hooks/useAuth';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';

export function SetupExitButtons() {
  const { t } = useTranslation('auth');
  const signOut = useSignOut();
  return (
    <Row canWrap style={styles.row}>
      <Button variant="ghost" label={t('changeRole')} onPress={() => router.replace('/role-choice')} />
      <Button variant="ghost" label={t('signOut')} onPress={signOut} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
});
