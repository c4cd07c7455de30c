import { APPLICATION_STATUSES } from '@chairwell/common/applicationStatus.js';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useApplications } from '../../hooks/useApplications';
import { EmptyState } from '../ui/EmptyState';
import { FilterBar } from '../ui/FilterBar';
import { PagedList } from '../ui/PagedList';
import { ApplicantCard } from './ApplicantCard';

const PARAMS_BY_FILTER = new Map([
  ['waiting', { isAwaitingResponse: true }],
  ...APPLICATION_STATUSES.map((status) => [status, { status }]),
]);

function listFilterOptions(t) {
  return [
    { value: 'all', label: t('filter.all') },
    { value: 'waiting', label: t('filter.waiting') },
    ...APPLICATION_STATUSES.map((value) => ({ value, label: t(`status.${value}`, { context: 'owner' }) })),
  ];
}

// The filter is a route parameter, so that the dashboard and notifications can link to it.
function setFilter(filter) {
  router.setParams({ status: filter });
}

/** Lists the applicants to `listingId`, or to all of the owner's jobs. */
export function ApplicantList({ listingId, onOpenPostings }) {
  const { t } = useTranslation('applications');
  const { status } = useLocalSearchParams();
  const filterParams = PARAMS_BY_FILTER.get(status);
  const query = useApplications({ listingId, ...filterParams });
  const hasNoApplicants = !filterParams && query.data?.length === 0;
  const emptyStateKey = filterParams ? 'received.noMatches' : 'received.empty';

  return (
    <>
      {!hasNoApplicants && (
        <FilterBar
          label={t('filter.label')}
          options={listFilterOptions(t)}
          value={filterParams ? status : 'all'}
          onChange={setFilter}
        />
      )}
      <PagedList
        key={status}
        query={query}
        renderItem={(application) => <ApplicantCard application={application} isJobShown={!listingId} />}
        emptyState={
          <EmptyState
            icon="people-outline"
            title={t(`${emptyStateKey}.title`)}
            message={t(`${emptyStateKey}.message`)}
            actionLabel={t(`${emptyStateKey}.action`)}
            onAction={filterParams ? () => setFilter('all') : onOpenPostings}
          />
        }
      />
    </>
  );
}
