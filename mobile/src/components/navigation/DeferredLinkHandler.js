import { useLinkingURL } from 'expo-linking';
import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../hooks/useSession';
import { getEntryPath } from '../../utils/entryPath';

const LISTING_PATH_PATTERN = /\/listings\/[\da-f-]{36}/;

/** Retains a listing link that arrives before setup is complete, and opens it above the first screen. */
export function DeferredLinkHandler() {
  const { sessionStore } = useServices();
  const { user } = useSession();
  const linkUrl = useLinkingURL();
  const pathname = usePathname();
  const deferredPathRef = useRef(null);
  const canOpenLink = Boolean(user?.isSetupComplete) && pathname === getEntryPath(user);

  useEffect(() => {
    if (!sessionStore.getState().user?.isSetupComplete) {
      deferredPathRef.current = linkUrl?.match(LISTING_PATH_PATTERN)?.[0];
    }
  }, [linkUrl, sessionStore]);

  useEffect(() => {
    if (canOpenLink && deferredPathRef.current) {
      router.push(deferredPathRef.current);
      deferredPathRef.current = null;
    }
  }, [canOpenLink]);

  return null;
}
