import { areCriteriaEqual } from '@chairwell/common/searchCriteria.js';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { useApiMutation, usePagedQuery } from './useApi';
import { useSearchOrigin } from './useSearch';
import { useToast } from './useToast';

export function useSavedSearches() {
  return usePagedQuery('savedSearches', '/saved-searches');
}

export function useSavedSearchDeletion() {
  const { t } = useTranslation('saved');
  const { showSuccess, showError } = useToast();
  const { mutate, isPending } = useApiMutation(
    (api, id) => api.delete(`/saved-searches/${id}`),
    ['savedSearches'],
  );

  function deleteSearch(id) {
    mutate(id, { onSuccess: () => showSuccess(t('searches.deleted')), onError: showError });
  }

  return { deleteSearch, isPending };
}

export function useSavedSearchToggle(criteria) {
  const { t } = useTranslation('saved');
  const { notificationService } = useServices();
  const { showSuccess, showError } = useToast();
  const origin = useSearchOrigin();
  const savedSearch = useSavedSearches().data?.find((search) => areCriteriaEqual(search.criteria, criteria));
  const creation = useApiMutation((api, values) => api.post('/saved-searches', values), ['savedSearches']);
  const deletion = useSavedSearchDeletion();

  function handleSaved() {
    showSuccess(t('searches.created'));
    notificationService.requestPermission();
  }

  function toggleSaved() {
    if (savedSearch) {
      deletion.deleteSearch(savedSearch.id);
    } else {
      creation.mutate(
        { ...criteria, locationLabel: origin.label },
        { onSuccess: handleSaved, onError: showError },
      );
    }
  }

  return { isSaved: Boolean(savedSearch), isPending: creation.isPending || deletion.isPending, toggleSaved };
}
