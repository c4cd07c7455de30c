import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SavedListingList } from '../../../components/saved/SavedListingList';
import { SavedSearchList } from '../../../components/saved/SavedSearchList';
import { Header } from '../../../components/ui/Header';
import { Screen } from '../../../components/ui/Screen';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { spacing } from '../../../theme';

const SECTIONS = ['listings', 'searches'];

export default function SavedScreen() {
  const { t } = useTranslation('saved');
  const [section, setSection] = useState('listings');
  return (
    <Screen header={<Header title={t('common:tabs.saved')} hasBackButton={false} />}>
      <View style={styles.sections}>
        <SegmentedControl
          label={t('common:tabs.saved')}
          options={SECTIONS.map((value) => ({ value, label: t(`${value}.title`) }))}
          value={section}
          onChange={setSection}
        />
      </View>
      {section === 'listings' ? <SavedListingList /> : <SavedSearchList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
