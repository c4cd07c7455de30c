import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PostingEditor } from '../../../components/postingEditor/PostingEditor';
import { Header } from '../../../components/ui/Header';
import { QueryView } from '../../../components/ui/QueryView';
import { Screen } from '../../../components/ui/Screen';
import { useListing } from '../../../hooks/useListing';

function renderEditor(sourceListing = {}) {
  const { id, expiresOn, ...content } = sourceListing;
  return (
    <PostingEditor listing={{ ...content, status: 'draft' }} onSaved={() => router.dismissTo('/postings')} />
  );
}

export default function NewPostingScreen() {
  const { t } = useTranslation('posting');
  const { duplicateId } = useLocalSearchParams();
  const sourceQuery = useListing(duplicateId, { enabled: Boolean(duplicateId) });
  return (
    <Screen header={<Header title={t('dashboard.newPosting')} />}>
      {duplicateId ? <QueryView query={sourceQuery}>{renderEditor}</QueryView> : renderEditor()}
    </Screen>
  );
}
